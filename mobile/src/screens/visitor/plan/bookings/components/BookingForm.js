import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '#components/Button';
import { FailureNotice, Notice } from '#components/Notice';
import { RecordsScreen } from '#components/RecordsScreen';
import { Screen } from '#components/Screen';
import { ErrorState } from '#components/StateViews';
import { useLeaveWhenDone } from '#hooks/useLeaveGuard';
import { useRecords } from '#hooks/useRecords';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useText } from '#hooks/useText';
import { useTrip } from '#hooks/useTrip';
import { currentRecords, saveChanges } from '#services/account';
import { changedFields, creation, deletion, update } from '#services/account/changes';
import { confirm } from '#services/feedback';

function Form({ collection, schema, Fields, opening, booking, trip, wasSaved }) {
  const t = useText();
  const navigation = useNavigation();
  const form = useSchemaForm(schema, { defaultValues: opening });
  const [done, setDone] = useState(false);
  useLeaveWhenDone(form, done, () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Bookings', { tripId: opening.trip_id });
  });

  function set(fields) {
    form.fill(fields);
    form.clearErrors();
  }

  // Only what was changed here is sent, so that another device's changes survive.
  const save = form.submit(async (values) => {
    const fields = booking && changedFields(collection, opening, values, booking.refused);
    if (!booking) await saveChanges(creation(collection, values));
    else if (Object.keys(fields).length) await saveChanges(update(collection, booking.id, fields));
    setDone(true);
  });

  async function remove() {
    if (!(await confirm({ title: t(`bookings.delete.${collection}`), action: t('common.delete'), danger: true })))
      return;
    setDone(true);
    const tickets = currentRecords('tickets').filter((ticket) => ticket.booking_id === booking.id);
    await saveChanges(deletion(collection, booking.id), ...tickets.map(({ id }) => deletion('tickets', id)));
  }

  const footer = (
    <>
      <FailureNotice error={form.failure ?? booking?.refused} />
      <Button disabled={done || !trip} onPress={save}>
        {t('common.save')}
      </Button>
    </>
  );
  return (
    <Screen footer={footer}>
      {!done && !trip && <Notice tone="warning">{t('bookings.tripDeleted')}</Notice>}
      {!done && trip && wasSaved && !booking && <Notice tone="warning">{t('bookings.deletedElsewhere')}</Notice>}
      <Fields form={form} set={set} trip={trip} />
      {booking && (
        <Button kind="danger" icon="trash-can-outline" onPress={remove}>
          {t('common.delete')}
        </Button>
      )}
    </Screen>
  );
}

function BookingForm({ params: { id, tripId } = {}, firstValues, ...props }) {
  const { collection, schema } = props;
  const { trips, loading: loadingTrips } = useTrip();
  const { items, loading } = useRecords(collection);
  const booking = items.find((other) => other.id === id);
  // Once open, the form outlives whatever a sync takes away, so that nothing typed is lost.
  const [opening, setOpening] = useState();
  const trip = trips.find((other) => other.id === (opening?.trip_id ?? booking?.trip_id ?? tripId));
  if (opening) return <Form {...props} opening={opening} booking={booking} trip={trip} wasSaved={Boolean(id)} />;

  if (trip && !loading && (booking || !id)) {
    const others = items.filter((other) => other.trip_id === trip.id);
    const values = booking ?? { ...firstValues(trip, others), trip_id: trip.id };
    setOpening(Object.fromEntries(Object.keys(schema.fields).map((field) => [field, values[field] ?? null])));
  }
  return (
    <RecordsScreen collection={collection} loading={loadingTrips}>
      <ErrorState error="not_found" />
    </RecordsScreen>
  );
}

/**
 * The screen that edits the booking `params.id`, or adds one to the trip `params.tripId`. `firstValues(trip, others)`
 * starts a new one, and `Fields` is given `{form, set, trip}`.
 */
export const bookingScreen = (kind) =>
  function BookingScreen({ route: { params } }) {
    return <BookingForm key={JSON.stringify(params)} params={params} {...kind} />;
  };
