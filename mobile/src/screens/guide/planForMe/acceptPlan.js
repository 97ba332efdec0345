import { placeFields } from '@visitor-companion/rules/plan/days.js';
import { dayWith } from '@visitor-companion/rules/plan/planner/preview.js';
import { t } from '#i18n';
import { currentRecords, saveChanges } from '#services/account';
import { creation, deletion, update } from '#services/account/changes';
import { toast, toastFailure } from '#services/feedback';
import { currentItem, dayOrder } from '#services/planChanges';
import { savePreferences } from '#services/preferences';

/** A place that was saved for later moves onto the day, with its note. Any other is a new item. */
function stopChange(trip_id, { day, time, stay_minutes, position, made }, place, items) {
  const when = { day, time, stay_minutes, position };
  const saved = items.find((item) => !item.day && item.place_id === place.id);
  if (saved) return update('plan-items', saved.id, when);
  const note = made.meal ? t(`planner.meals.${made.meal}`) : null;
  return creation('plan-items', { trip_id, ...when, ...placeFields(place), note });
}

function dayChanges(tripId, day, { made, items }, placesById) {
  const dayItems = dayWith(items, made, day);
  const changes = dayItems.map((item) => item.made && stopChange(tripId, item, placesById.get(item.place_id), items));
  const ids = dayItems.map((item, index) => (changes[index] ?? item).id);
  return changes.every(Boolean) ? changes : [...changes.filter(Boolean), dayOrder(tripId, day, ids)];
}

function stayAt({ id, name_en, name_ar, lat, lng }, trip_id, { start_date, end_date }) {
  const stay = { trip_id, place_id: id, name: name_en, name_ar, lat, lng, check_in: start_date, check_out: end_date };
  return creation('stays', stay);
}

function reverseOf({ kind, collection, id }, items) {
  if (kind === 'create') return [deletion(collection, id)];
  const was = kind === 'update' && currentItem(id) && items.find((item) => item.id === id);
  if (!was) return [];
  const { time = null, stay_minutes = null, position } = was;
  return [update(collection, id, { day: null, time, stay_minutes, position })];
}

/** Saves a proposal as one step that Undo takes back, with its trip and hotel if they are new. Gives the trip's id. */
export async function acceptPlan(proposal, placesById) {
  const { trip, dates, hotel, made, items } = proposal;
  const newTrip = trip ? [] : [creation('trips', dates)];
  const tripId = (trip ?? newTrip[0]).id;
  const changes = [
    ...newTrip,
    ...(hotel ? [stayAt(hotel, tripId, dates)] : []),
    ...[...new Set(made.map(({ day }) => day))].flatMap((day) => dayChanges(tripId, day, proposal, placesById)),
  ];
  await saveChanges(...changes);
  if (!trip) await savePreferences({ planDraft: undefined });

  const undo = () =>
    currentRecords('trips').some(({ id }) => id === tripId) &&
    saveChanges(...(trip ? changes : newTrip).flatMap((change) => reverseOf(change, items))).catch(toastFailure);
  toast(t('planner.added', { count: made.length }), { label: t('plan.undo'), onPress: undo });
  return tripId;
}
