import { createHash } from 'node:crypto';
import { qatarDate } from '#rules/common/dates.js';
import { loadTimetable } from '#rules/transit/timetable.js';
import { readFeed } from '../gtfs/readFeed.js';

/** The percentages at which each stage starts and ends. */
const STAGES = { reading: [0, 75], packing: [75, 90] };

const digestOf = (texts) => texts.reduce((hash, text) => hash.update(text), createHash('sha256')).digest('base64url');

function countChanges(before, after, fields) {
  const differs = ([id, record]) => before.has(id) && fields.some((field) => before.get(id)[field] !== record[field]);
  const added = [...after.keys()].filter((id) => !before.has(id)).length;
  return {
    total: after.size,
    added,
    changed: [...after].filter(differs).length,
    removed: before.size + added - after.size,
  };
}

/** What a GTFS zip would change in the feed `name`, whose rows are `held`. docs/transit.md describes the report. */
export async function readChanges({ path, name, week, held, at }, onProgress) {
  const { items, ...report } = await readFeed({ path, name, week, today: qatarDate(at) }, (stage, share) => {
    const [from, to] = STAGES[stage];
    onProgress(stage, Math.floor(from + (to - from) * share));
  });
  const heldItems = held.map(({ data, ...row }) => ({ ...JSON.parse(data), ...row }));
  const [before, after] = [loadTimetable(heldItems), loadTimetable(items)];
  const pages = items.map(({ id, feed: _, ...data }) => ({ lastId: id, items: JSON.stringify(data) }));
  const digest = digestOf(pages.map((page) => page.items));

  const [head] = items;
  const heldHead = heldItems.find(({ id }) => id === head.id);
  const suspended = heldHead?.suspended?.filter((lineId) => head.lines.some(({ id }) => id === lineId)) ?? [];
  pages[0].items = JSON.stringify({ ...JSON.parse(pages[0].items), digest, suspended });
  const heldText = new Map(held.map(({ id, data }) => [id, data]));
  const keptIds = new Set(items.map(({ id }) => id));
  const unchanged = heldHead?.digest === digest;

  return {
    name,
    // Parts that have not changed are left alone, so that phones do not fetch them again.
    pages: unchanged ? [] : pages.filter((page) => page.items !== heldText.get(page.lastId)),
    removedIds: [...heldText.keys()].filter((id) => !keptIds.has(id)),
    report: {
      ...report,
      name,
      digest: digestOf([heldHead?.digest ?? '', digest]),
      replaces: Boolean(heldHead),
      unchanged,
      stops: countChanges(before.stopById, after.stopById, ['name', 'name_ar', 'lat', 'lng']),
      lines: countChanges(before.lineById, after.lineById, ['name', 'name_ar', 'mode', 'colour']),
    },
  };
}
