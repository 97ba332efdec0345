import { daysBetween, qatarDate } from '@visitor-companion/rules/common/dates.js';
import { isOpen } from '@visitor-companion/rules/permit/states.js';
import { useNow } from '#hooks/useNow';
import { useText } from '#hooks/useText';
import { formatAge, formatDate } from '#i18n/format';
import { IconRow } from '../Rows';

const SOON_DAYS = 3;

/** How long an application has waited and how near the arrival is; for a closed one, its dates. */
export function Facts({
  application: { state, submitted_at: sent, arrival_date: arrival, departure_date: departure },
}) {
  const t = useText();
  const now = useNow();
  const days = arrival && daysBetween(qatarDate(now), arrival);

  if (!isOpen(state))
    return arrival && departure ? (
      <IconRow icon="calendar-range">
        {t('permit.stay', { from: formatDate(arrival), to: formatDate(departure) })}
      </IconRow>
    ) : null;
  return (
    <>
      {sent && <IconRow icon="clock-outline">{t('permit.sentAgo', { age: formatAge(sent, now) })}</IconRow>}
      {arrival && (
        <IconRow icon="airplane-landing" tone={days <= SOON_DAYS ? 'warning' : undefined}>
          {days > 0 ? t('permit.arriveIn', { count: days }) : t(days ? 'permit.arrivalPassed' : 'permit.arriveToday')}
        </IconRow>
      )}
    </>
  );
}
