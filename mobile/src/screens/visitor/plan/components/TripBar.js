import { useNavigation } from '@react-navigation/native';
import { tripLength } from '@visitor-companion/rules/plan/trips.js';
import { memo, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '#components/Button';
import { Icon } from '#components/Icon';
import { IconButton } from '#components/IconButton';
import { companionWords, formatTrip, tripTitle } from '#components/plan/words';
import { LinkRow } from '#components/Rows';
import { Sheet } from '#components/Sheet';
import { Caption, Text } from '#components/Text';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { formatDays } from '#i18n/format';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';
import { ShareSheet } from './ShareSheet';

function TripsSheet({ shown, trips, onClose }) {
  const t = useText();
  const navigation = useNavigation();
  const closeAnd = (go) => () => {
    onClose();
    go();
  };
  const newTrip = (
    <Button icon="plus" onPress={closeAnd(() => navigation.navigate('TripForm'))}>
      {t('plan.trip.new')}
    </Button>
  );
  return (
    <Sheet title={t('plan.trip.yours')} onClose={onClose} actions={newTrip}>
      {trips.map((trip) => (
        <LinkRow
          key={trip.id}
          icon={trip === shown ? 'check' : 'calendar-range'}
          tone={trip === shown ? 'info' : 'neutral'}
          title={tripTitle(trip)}
          hint={[trip.name && formatTrip(trip), formatDays(tripLength(trip))].filter(Boolean).join(' · ')}
          onPress={closeAnd(() => navigation.setParams({ tripId: trip.id, day: undefined }))}
        />
      ))}
      <LinkRow
        icon="account-multiple-plus-outline"
        title={t('together.join.title')}
        hint={t('together.join.hint')}
        onPress={closeAnd(() => navigation.navigate('JoinTrip'))}
      />
    </Sheet>
  );
}

export const TripBar = memo(function TripBar({ trip, trips }) {
  const t = useText();
  const navigation = useNavigation();
  const { user } = useSession();
  const caption = [trip.name && formatTrip(trip), companionWords(trip, user?.id)].filter(Boolean).join(' · ');
  const [sheet, setSheet] = useState();
  const close = () => setSheet(undefined);
  return (
    <View style={[layout.between, styles.tripBar]}>
      <Pressable
        role="button"
        aria-label={`${t('plan.trip.yours')}: ${tripTitle(trip)}`}
        onPress={() => setSheet('trips')}
        style={({ pressed }) => [layout.row, layout.fill, styles.tripButton, pressed && layout.pressed]}
      >
        <View style={layout.shrink}>
          <Text variant="strong" numberOfLines={2}>
            {tripTitle(trip)}
          </Text>
          {caption ? <Caption numberOfLines={2}>{caption}</Caption> : null}
        </View>
        <Icon name="chevron-down" />
      </Pressable>
      <IconButton
        icon="airplane"
        label={t('bookings.title')}
        onPress={() => navigation.navigate('Bookings', { tripId: trip.id })}
      />
      <IconButton
        icon="calendar-edit"
        label={t('plan.trip.change')}
        onPress={() => navigation.navigate('TripForm', { id: trip.id })}
      />
      <IconButton icon="share-variant" label={t('plan.share.title')} onPress={() => setSheet('share')} />
      {sheet === 'trips' && <TripsSheet shown={trip} trips={trips} onClose={close} />}
      {sheet === 'share' && <ShareSheet trip={trip} onClose={close} />}
    </View>
  );
});
