import { placeFields, savedOf } from '@visitor-companion/rules/plan/days.js';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { useTrip } from '#hooks/useTrip';
import { saveChanges } from '#services/account';
import { creation, deletion } from '#services/account/changes';
import { Button } from '../Button';

/** Puts a place on the saved list of the current or next trip, or takes it off. With no trip there is no list. */
export function SaveButton({ place }) {
  const t = useText();
  const { trip } = useTrip();
  const { items } = useRecords('plan-items');
  if (!trip) return null;
  const saved = savedOf(items, trip.id).find(({ place_id }) => place_id === place.id);
  const change = () =>
    saved
      ? deletion('plan-items', saved.id)
      : creation('plan-items', { trip_id: trip.id, day: null, ...placeFields(place) });
  return (
    <Button kind="tonal" icon={saved ? 'bookmark' : 'bookmark-outline'} onPress={() => saveChanges(change())}>
      {t(saved ? 'planner.saved.remove' : 'planner.saved.save')}
    </Button>
  );
}
