import { addDays, daysBetween, isDate } from '@visitor-companion/rules/common/dates.js';
import { itemsOf, plannedFrom } from '@visitor-companion/rules/plan/days.js';
import { tripSchema } from '@visitor-companion/rules/plan/schemas.js';
import { isTripDay } from '@visitor-companion/rules/plan/trips.js';
import { useState } from 'react';
import { Button } from '#components/Button';
import { CheckInput } from '#components/form/ChoiceField';
import { DateField } from '#components/form/DateField';
import { FailureNotice, Notice } from '#components/Notice';
import { showPlan } from '#components/plan/showPlan';
import { formatShift, formatStops, formatTrip } from '#components/plan/words';
import { RecordsScreen } from '#components/RecordsScreen';
import { Screen } from '#components/Screen';
import { ErrorState } from '#components/StateViews';
import { SectionHeading, Text } from '#components/Text';
import { useLeaveGuard } from '#hooks/useLeaveGuard';
import { useRecords } from '#hooks/useRecords';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useText } from '#hooks/useText';
import { useTrip } from '#hooks/useTrip';
import { formatDays } from '#i18n/format';
import { saveChanges } from '#services/account';
import { changedFields, creation, deletion } from '#services/account/changes';
import { confirm } from '#services/feedback';
import { shifting } from '#services/planChanges';
import { PermitDates } from './components/PermitDates';

/** What new dates mean for the items, and the choice to move them all by `shift` days. */
function PlanEffect({ dates, items, shift, moveAll, onMoveAll }) {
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

function Form({ trip: latest, today, forItem, navigation }) {
  const t = useText();
  // Only what differs from the trip as it was opened is sent, so that another device's change survives.
  const [trip] = useState(latest);
  const [moveAll, setMoveAll] = useState(false);
  const items = itemsOf(useRecords('plan-items').items, trip?.id);
  const form = useSchemaForm(tripSchema, {
    defaultValues: { start_date: trip?.start_date ?? null, end_date: trip?.end_date ?? null },
  });
  useLeaveGuard(form);
  const dates = form.watch();
  const whole = isDate(dates.start_date) && isDate(dates.end_date) && dates.start_date <= dates.end_date;
  const shift = trip && whole ? daysBetween(trip.start_date, dates.start_date) : 0;

  function changesFor(values) {
    if (!trip) return [creation('trips', values)];
    const days = moveAll ? shift : 0;
    const from = addDays(plannedFrom(trip, items), days);
    const after = { ...values, planned_from: items.length && from !== values.start_date ? from : null };
    return shifting(trip.id, changedFields('trips', trip, after, trip.refused), days);
  }

  const save = form.submit(async (values) => {
    const changes = changesFor(values);
    if (Object.keys(changes[0].body).length) await saveChanges(...changes);
    if (forItem) navigation.goBack();
    else showPlan(navigation, { tripId: changes[0].id });
  });

  async function remove() {
    const body = t('plan.trip.deleteBody', { trip: formatTrip(trip), stops: formatStops(items.length) });
    if (!(await confirm({ title: t('plan.trip.deleteTitle'), body, action: t('common.delete'), danger: true }))) return;
    form.reset();
    await saveChanges(deletion('trips', trip.id));
    showPlan(navigation, {});
  }

  const footer = <Button onPress={save}>{t(trip ? 'common.save' : 'plan.trip.create')}</Button>;
  return (
    <Screen footer={footer}>
      <SectionHeading>{t('plan.trip.question')}</SectionHeading>
      <PermitDates form={form} today={today} />
      <DateField form={form} name="start_date" label={t('plan.trip.start')} />
      <DateField
        form={form}
        name="end_date"
        label={t('plan.trip.end')}
        min={isDate(dates.start_date) ? dates.start_date : undefined}
      />
      {whole && <Text soft>{formatDays(daysBetween(dates.start_date, dates.end_date) + 1)}</Text>}
      {whole && items.length > 0 && (
        <PlanEffect dates={dates} items={items} shift={shift} moveAll={moveAll} onMoveAll={setMoveAll} />
      )}
      <FailureNotice error={form.failure} />
      {trip && (
        <Button kind="danger" icon="trash-can-outline" onPress={remove}>
          {t('plan.trip.delete')}
        </Button>
      )}
    </Screen>
  );
}

/** `id` names the trip to change. With `forItem`, it goes back to the item that was waiting for a trip. */
export default function TripForm({ navigation, route: { params: { id, forItem } = {} } }) {
  const { trips, today } = useTrip();
  const trip = trips.find((other) => other.id === id);
  if (id && !trip)
    return (
      <RecordsScreen collection="trips">
        <ErrorState error="not_found" />
      </RecordsScreen>
    );
  return <Form key={id} trip={trip} today={today} forItem={forItem} navigation={navigation} />;
}
