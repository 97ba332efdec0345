import { replaceEqualDeep } from '@tanstack/react-query';
import { itemsOn } from '@visitor-companion/rules/plan/days.js';
import { legsOf, stopsOf } from '@visitor-companion/rules/plan/stops.js';
import { dayWarnings } from '@visitor-companion/rules/plan/warnings.js';
import { useMemo, useState } from 'react';
import { itemWords } from '#components/plan/words';
import { usePlaces } from '#hooks/usePlaces';

/** Gives back the earlier object for whatever has not changed in a row, so that only the rest is drawn again. */
function createRowMemory() {
  let known = new Map();
  return (rows) => {
    known = new Map(rows.map((row) => [row.id, replaceEqualDeep(known.get(row.id), row)]));
    return [...known.values()];
  };
}

/** A day's `stops`, and a row for each. A row holds only what is drawn, so a sync that shows nothing redraws nothing. */
export function useDay({ trip, items, day, today }) {
  const { byId } = usePlaces();
  const [remembered] = useState(createRowMemory);
  return useMemo(() => {
    const stops = stopsOf(itemsOn(items, trip.id, day), byId);
    const legs = legsOf(stops);
    const warnings = dayWarnings(stops, { trip, today });
    let places = 0;
    const rows = stops.map(({ item, place }, index) => ({
      id: item.id,
      number: place && ++places,
      leg: legs[index],
      card: {
        id: item.id,
        day,
        ...itemWords(item, place),
        time: item.time ?? null,
        stay: item.stay_minutes ?? null,
        place,
        retired: Boolean(item.place_id) && !place,
        refused: item.refused,
        warnings: warnings[index],
      },
    }));
    return { stops, rows: remembered(rows) };
  }, [byId, day, items, remembered, today, trip]);
}
