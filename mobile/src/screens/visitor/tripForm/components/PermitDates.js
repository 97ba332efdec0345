import { check } from '@visitor-companion/rules/common/check.js';
import { tripSchema } from '@visitor-companion/rules/plan/schemas.js';
import { useWatch } from 'react-hook-form';
import { Notice } from '#components/Notice';
import { formatTrip } from '#components/plan/words';
import { usePermit } from '#hooks/usePermit';
import { useText } from '#hooks/useText';

/** Offers the dates of the visitor's permit, unless the form has them or they are over. */
export function PermitDates({ form, today }) {
  const t = useText();
  const { permit } = usePermit();
  const typed = useWatch({ control: form.control });
  const { value: dates } = check(tripSchema, { start_date: permit?.arrival_date, end_date: permit?.departure_date });
  const differing = Object.entries(dates ?? {}).filter(([field, date]) => typed[field] !== date);
  if (!differing.length || dates.end_date < today) return null;

  function take() {
    for (const [field, date] of differing) form.setValue(field, date, { shouldDirty: true });
    form.clearErrors();
  }
  const action = { label: t('plan.trip.usePermit'), onPress: take };
  return (
    <Notice icon="passport" action={action}>
      {t('plan.trip.permitDates', { dates: formatTrip(dates) })}
    </Notice>
  );
}
