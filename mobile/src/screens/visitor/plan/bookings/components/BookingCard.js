import { View } from 'react-native';
import { Card } from '#components/Card';
import { IconCircle } from '#components/Icon';
import { IconButton } from '#components/IconButton';
import { Detail } from '#components/Rows';
import { SyncMark } from '#components/StatusChip';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { copyText } from '#services/links';
import { layout } from '#styles/layout';
import { size } from '#styles/theme';
import { Tickets } from './Tickets';

/** What flights and stays share: a heading, the booking reference and a way to edit. */
export function BookingCard({ booking, icon, title, warned, onEdit, actions, children }) {
  const t = useText();
  const reference = booking.booking_reference;
  const copy = (
    <IconButton icon="content-copy" label={t('bookings.copyReference')} onPress={() => copyText(reference)} />
  );
  return (
    <Card testID="booking" tone={booking.refused ? 'danger' : warned ? 'warning' : 'info'} actions={actions}>
      <View style={layout.row}>
        <IconCircle name={icon} size={size.touch} />
        <Text variant="strong" level={3} style={layout.fill}>
          {title}
        </Text>
        <IconButton icon="pencil-outline" label={t('bookings.edit', { name: title })} onPress={onEdit} />
      </View>
      {children}
      {reference ? (
        <Detail label={t('bookings.reference')} action={copy}>
          {leftToRight(reference)}
        </Detail>
      ) : null}
      <Tickets tripId={booking.trip_id} bookingId={booking.id} />
      <SyncMark record={booking} />
    </Card>
  );
}
