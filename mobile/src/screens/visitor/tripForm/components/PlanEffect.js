import { addDays } from '@visitor-companion/rules/common/dates.js';
import { isTripDay } from '@visitor-companion/rules/plan/trips.js';
import { CheckInput } from '#components/form/ChoiceField';
import { Notice } from '#components/Notice';
import { formatShift } from '#components/plan/words';
import { useText } from '#hooks/useText';

/** What new dates mean for the items, and the choice to move them all by `shift` days. */
export function PlanEffect({ dates, items, shift, moveAll, onMoveAll }) {
  const t = useText();
  const outside = items.filter(({ day }) => !isTripDay(dates, moveAll ? addDays(day, shift) : day)).length;
  return (
    <>
      {shift !== 0 && (
        <CheckInput
          label={t('plan.shift.action')}
          hint={moveAll ? formatShift(shift) : t('plan.shift.stays')}
          value={moveAll}
          onChange={onMoveAll}
        />
      )}
      {outside > 0 && <Notice tone="warning">{t('plan.trip.leftOutside', { count: outside })}</Notice>}
    </>
  );
}
