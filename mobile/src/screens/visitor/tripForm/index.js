import { useNavigation } from '@react-navigation/native';
import { addDays, daysBetween, isDate } from '@visitor-companion/rules/common/dates.js';
import { itemsOf, plannedFrom } from '@visitor-companion/rules/plan/days.js';
import { tripSchema } from '@visitor-companion/rules/plan/schemas.js';
import { isTripDay } from '@visitor-companion/rules/plan/trips.js';
import { useState } from 'react';
import { Button } from '#components/Button';
import { CheckInput } from '#components/form/ChoiceField';
import { DateField } from '#components/form/DateField';
import { TextField } from '#components/form/TextField';
import { FailureNotice, Notice } from '#components/Notice';
import { showPlan } from '#components/plan/showPlan';
import { formatShift, formatStops, formatTrip } from '#components/plan/words';
import { RecordsScreen } from '#components/RecordsScreen';
import { LinkRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { ErrorState } from '#components/StateViews';
import { SectionHeading, Text } from '#components/Text';
import { useGuestVisit } from '#hooks/useGuestVisit';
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
import { Travellers } from './components/Travellers';

/** What new dates mean for the items, and the choice to move them all by `shift` days. */
function PlanEffect({ dates, items, shift, moveAll, onMoveAll }) {
  const t = useText();
  const outside = items.filter(
    ({ day, fixed }) => !isTripDay(dates, moveAll && !fixed ? addDays(day, shift) : day),
  ).length;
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

function OtherStarts() {
  const t = useText();
  const navigation = useNavigation();
  return (
    <>
      <LinkRow
        icon="barcode-scan"
        title={t('bookings.import.start')}
        hint={t('bookings.import.open')}
        onPress={() => navigation.replace('BookingImport')}
      />
      <LinkRow
        icon="timer-sand"
        title={t('bookings.stopover.open')}
        hint={t('bookings.stopover.openHint')}
        onPress={() => navigation.replace('Stopover')}
      />
    </>
  );
}

function Form({ trip: latest, today, isFirst, forItem, navigation }) {
  const t = useText();
  // Only what differs from the trip as it was opened is sent, so that another device's change survives.
  const [trip] = useState(latest);
  const [moveAll, setMoveAll] = useState(false);
  const items = itemsOf(useRecords('plan-items').items, trip?.id);
  const visit = useGuestVisit();
  const dated = trip ?? (isFirst && visit.end_date >= today ? visit : undefined);
  const form = useSchemaForm(tripSchema, {
    defaultValues: {
      name: trip?.name ?? null,
      start_date: dated?.start_date ?? null,
      end_date: dated?.end_date ?? null,
      travellers: trip?.travellers ?? [],
    },
  });
  useLeaveGuard(form);
  const dates = form.watch();
  const whole = isDate(dates.start_date) && isDate(dates.end_date) && dates.start_date <= dates.end_date;
  const shift = trip && whole ? daysBetween(trip.start_date, dates.start_date) : 0;

  function changesFor({ travellers, ...typed }) {
    const values = { ...typed, travellers: travellers.length ? travellers : null };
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
    const what = t('plan.trip.deleteBody', { trip: formatTrip(trip), stops: formatStops(items.length) });
    const body = latest.members?.length ? `${what} ${t('together.deleteForAll')}` : what;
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
      {whole && !trip && dates.end_date < today && <Notice tone="warning">{t('plan.trip.over')}</Notice>}
      <TextField form={form} name="name" label={t('plan.trip.name')} />
      <Travellers form={form} />
      {!trip && !forItem && <OtherStarts />}
      <FailureNotice error={form.failure} />
      {trip && trip.role !== 'member' && (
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
  return <Form key={id} trip={trip} today={today} isFirst={!trips.length} forItem={forItem} navigation={navigation} />;
}
