import { imminentDays } from '@visitor-companion/rules/permit/queue.js';
import { StatusChip } from '#components/StatusChip';
import { useText } from '#hooks/useText';

/** Marks an undecided application whose arrival is near or past. */
export function ArrivalMark({ application, today }) {
  const t = useText();
  const days = imminentDays(application, today);
  if (days === undefined) return null;
  return (
    <StatusChip tone="danger" icon="airplane-landing">
      {days > 0 ? t('queue.arrivesIn', { count: days }) : t(days ? 'queue.arrivalPassed' : 'queue.arrivesToday')}
    </StatusChip>
  );
}
