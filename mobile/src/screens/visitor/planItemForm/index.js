import { isDate } from '@visitor-companion/rules/common/dates.js';
import { placeFields } from '@visitor-companion/rules/plan/days.js';
import { currentTrip, isTripDay, openingDay } from '@visitor-companion/rules/plan/trips.js';
import { useEffect, useState } from 'react';
import { RecordsScreen } from '#components/RecordsScreen';
import { EmptyState, ErrorState } from '#components/StateViews';
import { usePlaces } from '#hooks/usePlaces';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { useTrip } from '#hooks/useTrip';
import { contentsOf } from '#services/planChanges';
import { ItemForm } from './components/ItemForm';

/** What the form starts with, or undefined while there is no trip to put the item in. */
function openingValues({ item, params: { tripId, placeId, note, day }, trips, today, placesById, known }) {
  const named = trips.find(({ id }) => id === (item?.trip_id ?? tripId));
  if (item && named) return contentsOf(item);

  const wanted = item?.day ?? day;
  const holdsDay = (trip) => isDate(wanted) && isTripDay(trip, wanted);
  // A trip made for this item takes it, even one whose dates have passed.
  const isJustMade = (trip) => known && !known.includes(trip.id);
  const trip = named ?? trips.find(holdsDay) ?? currentTrip(trips, today) ?? trips.find(isJustMade);
  if (!trip) return undefined;
  return contentsOf({
    ...(item ?? { ...placeFields(placesById.get(placeId)), note }),
    trip_id: trip.id,
    day: holdsDay(trip) ? wanted : openingDay(trip, today),
  });
}

/** Takes `{id}` to edit an item, or `{placeId, note, day}`, each optional, to add one. The plan adds `tripId`. */
export default function PlanItemForm({ navigation, route: { params = {} } }) {
  const t = useText();
  const { trips, today, loading: loadingTrips } = useTrip();
  const { items, loading: loadingItems } = useRecords('plan-items');
  const places = usePlaces();
  const item = items.find(({ id }) => id === params.id);
  const loading = loadingTrips || loadingItems || places.loading;
  const missing = Boolean(params.id) && !item;
  useEffect(() => {
    if (params.id) navigation.setOptions({ title: t('plan.form.editTitle') });
  }, [navigation, params.id, t]);

  // Once open, the form outlives whatever a sync takes away, so that nothing typed is lost.
  const key = JSON.stringify(params);
  const [opened, setOpened] = useState();
  const [known, setKnown] = useState();
  if (opened?.key === key)
    return <ItemForm key={key} opening={opened.values} item={item} params={params} trips={trips} today={today} />;
  const values = !loading && !missing && openingValues({ item, params, trips, today, placesById: places.byId, known });
  if (values) setOpened({ key, values });

  function createTrip() {
    setKnown(trips.map(({ id }) => id));
    navigation.navigate('TripForm', { forItem: 'yes' });
  }
  const action = { label: t('plan.empty.action'), onPress: createTrip };
  return (
    <RecordsScreen collection="trips" loading={loading}>
      {missing ? (
        <ErrorState error="not_found" />
      ) : (
        <EmptyState icon="calendar-plus" title={t('plan.form.noTrip')} action={action}>
          {t('plan.form.noTripHint')}
        </EmptyState>
      )}
    </RecordsScreen>
  );
}
