import { planAsCalendar } from '@visitor-companion/rules/plan/asCalendar.js';
import { planAsText } from '@visitor-companion/rules/plan/asText.js';
import { itemsOf } from '@visitor-companion/rules/plan/days.js';
import { formatFullDay, formatTrip } from '#components/plan/words';
import { LinkRow } from '#components/Rows';
import { Sheet } from '#components/Sheet';
import { usePlaces } from '#hooks/usePlaces';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { i18n } from '#i18n';
import { formatMinutes } from '#i18n/format';
import { toastFailure } from '#services/feedback';
import { shareText } from '#services/links';
import { shareFile } from '#services/shareFile';

export function ShareSheet({ trip, onClose }) {
  const t = useText();
  const { byId } = usePlaces();
  const items = itemsOf(useRecords('plan-items').items, trip.id);
  const words = {
    language: i18n.language,
    heading: t('plan.share.heading', { dates: formatTrip(trip) }),
    untitled: t('plan.untitled'),
    day: formatFullDay,
    stay: formatMinutes,
  };

  const asText = async () => shareText(planAsText(items, byId, words));

  async function asCalendar() {
    const content = planAsCalendar(items, byId, words, new Date());
    await shareFile({ name: `qatar-${trip.start_date}.ics`, mimeType: 'text/calendar', content });
  }

  // This sheet closes last, since iOS drops a share sheet whose parent is leaving.
  const run = (share) => () => share().catch(toastFailure).finally(onClose);
  return (
    <Sheet title={t('plan.share.title')} onClose={onClose}>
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
    </Sheet>
  );
}
