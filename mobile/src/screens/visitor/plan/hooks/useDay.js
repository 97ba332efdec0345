import { replaceEqualDeep } from '@tanstack/react-query';
import { itemsOn } from '@visitor-companion/rules/plan/days.js';
import { settingOf } from '@visitor-companion/rules/plan/fixes.js';
import { scheduleOf, stopsOf } from '@visitor-companion/rules/plan/stops.js';
import { dayWarnings } from '@visitor-companion/rules/plan/warnings.js';
import { useMemo, useState } from 'react';
import { authorWords, itemWords } from '#components/plan/words';
import { usePlaces } from '#hooks/usePlaces';
import { usePlanContext } from '#hooks/usePlanContext';
import { useSession } from '#hooks/useSession';

/** Gives back the earlier object for whatever has not changed in a row, so that only the rest is drawn again. */
function createRowMemory() {
  let known = new Map();
  return (rows) => {
    known = new Map(rows.map((row) => [row.id, replaceEqualDeep(known.get(row.id), row)]));
    return [...known.values()];
  };
}

/** A day's `setting` and `stops`, and a row for each. A row holds only what is drawn, so a sync redraws no other. */
export function useDay({ trip, items, day }) {
  const { byId } = usePlaces();
  const context = usePlanContext(trip);
  const userId = useSession().user?.id;
  const [remembered] = useState(createRowMemory);
  return useMemo(() => {
    const stopsOn = (date) => stopsOf(itemsOn(items, context.trip.id, date), byId);
    const stops = stopsOn(day);
    const setting = settingOf(day, context);
    const schedule = scheduleOf(stops, setting);
    const warnings = dayWarnings(stops, { ...context, stopsOn });
    let places = 0;
    const rows = stops.map(({ item, place }, index) => ({
      id: item.id,
      number: place && ++places,
      leg: schedule[index].leg,
      mode: item.travel_mode ?? null,
      earliest: item.time ? null : schedule[index].earliest,
      card: {
        id: item.id,
        day,
        ...itemWords(item, place),
        time: item.time ?? null,
        stay: item.stay_minutes ?? null,
        fixed: Boolean(item.fixed),
        done: Boolean(item.done),
        begun: day <= context.today,
        place,
        retired: Boolean(item.place_id) && !place,
        author: authorWords(context.trip, item, userId),
        refused: item.refused,
        warnings: warnings[index],
      },
    }));
    return { setting, stops, rows: remembered(rows) };
  }, [byId, context, day, items, remembered, userId]);
}
