import { useNavigation } from '@react-navigation/native';
import { planAsText } from '@visitor-companion/rules/plan/asText.js';
import { itemsOf } from '@visitor-companion/rules/plan/days.js';
import { formatFlight } from '#components/plan/bookingWords';
import { formatFullDay, formatTrip } from '#components/plan/words';
import { LinkRow } from '#components/Rows';
import { Sheet } from '#components/Sheet';
import { useBookings } from '#hooks/useBookings';
import { usePlaces } from '#hooks/usePlaces';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { i18n } from '#i18n';
import { formatMinutes, localised } from '#i18n/format';
import { toastFailure } from '#services/feedback';
import { shareText } from '#services/links';
import { shareFile } from '#services/shareFile';

export function ShareSheet({ trip, onClose }) {
  const t = useText();
  const navigation = useNavigation();
  const { byId } = usePlaces();
  const items = itemsOf(useRecords('plan-items').items, trip.id);
  const plan = { trip, items, ...useBookings(trip.id) };
  const named = (key) => (stay) => t(key, { name: localised(stay, 'name') });
  const words = {
    language: i18n.language,
    heading: trip.name ? `${trip.name}: ${formatTrip(trip)}` : t('plan.share.heading', { dates: formatTrip(trip) }),
    untitled: t('plan.untitled'),
    empty: t('plan.noStops'),
    footer: t('together.print.footer'),
    day: formatFullDay,
    stay: formatMinutes,
    flight: (flight, lands) => t(`bookings.share.${lands ? 'lands' : 'flight'}`, { flight: formatFlight(flight) }),
    stayAt: named('bookings.share.stayAt'),
    checkIn: named('bookings.share.checkIn'),
    checkOut: named('bookings.share.checkOut'),
  };

  const asText = async () => shareText(planAsText(plan, byId, words));

  async function asCalendar() {
    const { planAsCalendar } = await import('../bookings');
    const content = planAsCalendar(plan, byId, words, new Date());
    await shareFile({ name: `qatar-${trip.start_date}.ics`, mimeType: 'text/calendar', content });
  }

  async function print() {
    const { planAsPage, printPage } = await import('../together');
    await printPage(planAsPage(plan, byId, words));
  }

  function together() {
    onClose();
    navigation.navigate('Together', { tripId: trip.id });
  }

  // This sheet closes last, since iOS drops a share sheet whose parent is leaving.
  const run = (share) => () => share().catch(toastFailure).finally(onClose);
  return (
    <Sheet title={t('plan.share.title')} onClose={onClose}>
      <LinkRow
        icon="account-multiple-outline"
        title={t('together.title')}
        hint={t('together.open')}
        onPress={together}
      />
      {[items, plan.flights, plan.stays].some((records) => records.length) && (
        <>
          <LinkRow
            icon="message-text-outline"
            title={t('plan.share.text')}
            hint={t('plan.share.textHint')}
            onPress={run(asText)}
          />
          <LinkRow
            icon="calendar-export"
            title={t('plan.share.calendar')}
            hint={t('plan.share.calendarHint')}
            onPress={run(asCalendar)}
          />
          <LinkRow
            icon="printer-outline"
            title={t('together.print.title')}
            hint={t('together.print.hint')}
            onPress={run(print)}
          />
        </>
      )}
    </Sheet>
  );
}
