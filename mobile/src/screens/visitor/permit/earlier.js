import { Button } from '#components/Button';
import { RecordsScreen } from '#components/RecordsScreen';
import { ErrorState } from '#components/StateViews';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { Status } from './components/Status';

export default function EarlierPermit({ navigation, route }) {
  const t = useText();
  const { id } = route.params;
  const { items } = useRecords('permits');
  const application = items.find((item) => item.id === id);
  const view = <Button onPress={() => navigation.navigate('PermitDocument', { id })}>{t('permit.view')}</Button>;
  return (
    <RecordsScreen collection="permits" footer={application?.state === 'approved' && !application.erased_at && view}>
      {application ? <Status application={application} /> : <ErrorState error="not_found" />}
    </RecordsScreen>
  );
}
