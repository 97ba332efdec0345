import { AIRPORT } from '@visitor-companion/rules/plan/bookings.js';
import { stopoverSchema } from '@visitor-companion/rules/plan/schemas.js';
import { useEffect } from 'react';
import { Button } from '#components/Button';
import { DateField } from '#components/form/DateField';
import { FailureNotice } from '#components/Notice';
import { showPlan } from '#components/plan/showPlan';
import { Screen } from '#components/Screen';
import { Text } from '#components/Text';
import { useLeaveGuard } from '#hooks/useLeaveGuard';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useText } from '#hooks/useText';
import { saveChanges } from '#services/account';
import { creation } from '#services/account/changes';

const FIELDS = Object.keys(stopoverSchema.fields);

/** Makes a trip of hours, with its two flights, from the landing and the take-off. */
export function Stopover({ navigation }) {
  const t = useText();
  const form = useSchemaForm(stopoverSchema, { defaultValues: Object.fromEntries(FIELDS.map((name) => [name, null])) });
  useLeaveGuard(form);
  const { getValues, setValue, watch } = form;
  const landing = watch('arrives_on');
  useEffect(() => {
    if (landing && !(getValues('departs_on') >= landing)) setValue('departs_on', landing);
  }, [getValues, landing, setValue]);

  const save = form.submit(async ({ arrives_on, arrives_time, departs_on, departs_time }) => {
    const trip = creation('trips', { start_date: arrives_on, end_date: departs_on });
    await saveChanges(
      trip,
      creation('flights', { trip_id: trip.id, to_airport: AIRPORT.id, arrives_on, arrives_time }),
      creation('flights', { trip_id: trip.id, from_airport: AIRPORT.id, departs_on, departs_time }),
    );
    showPlan(navigation, { tripId: trip.id });
  });

  return (
    <Screen footer={<Button onPress={save}>{t('bookings.stopover.create')}</Button>}>
      <Text>{t('bookings.stopover.intro')}</Text>
      {FIELDS.map((name) => (
        <DateField
          key={name}
          form={form}
          name={name}
          mode={name.endsWith('time') ? 'time' : 'date'}
          label={t(`unsent.fields.${name}`)}
        />
      ))}
      <FailureNotice error={form.failure} />
    </Screen>
  );
}
