import { useNavigation } from '@react-navigation/native';
import { RECORD_TYPES } from '@visitor-companion/rules/sync/records.js';
import { useSelector } from 'react-redux';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { refreshAll } from '#services/refresh';
import { Banner } from './Banners';
import { Screen } from './Screen';
import { ErrorState } from './StateViews';

/** How many changes to a collection or its children are held up. One that is merely on its way does not count. */
const countHeldUp = ({ queue, connection }, collection) =>
  connection.offline || connection.syncFailure
    ? queue.filter(
        (change) =>
          !change.refused &&
          [change.collection, RECORD_TYPES[change.collection].parent?.collection].includes(collection),
      ).length
    : 0;

/** A `Screen` of the visitor's `collection`. It says when changes are waiting, and when the records never arrived. */
export function RecordsScreen({ collection, top, loading, ...screen }) {
  const t = useText();
  const navigation = useNavigation();
  const records = useRecords(collection);
  const count = useSelector((state) => countHeldUp(state, collection));
  const nothingKnown = records.failed && !records.items.length;
  const banners = (
    <>
      {records.failed && !nothingKnown && (
        <Banner tone="danger" icon="refresh" onPress={refreshAll}>
          {t('sync.partlyLoaded')}
        </Banner>
      )}
      {count > 0 && (
        <Banner tone="neutral" icon="cloud-upload-outline" onPress={() => navigation.navigate('Unsent')}>
          {t('sync.waitingBanner', { number: count })}
        </Banner>
      )}
    </>
  );
  if (nothingKnown)
    return (
      <Screen top={banners} floating={screen.floating}>
        <ErrorState error={{ code: 'could_not_load' }} onRetry={refreshAll} />
      </Screen>
    );
  return (
    <Screen
      {...screen}
      loading={loading || records.loading}
      top={
        <>
          {banners}
          {top}
        </>
      }
    />
  );
}
