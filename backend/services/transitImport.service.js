import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { qatarDate } from '#rules/common/dates.js';
import { headId } from '#rules/transit/format.js';
import { feedImportSchema } from '#rules/transit/schemas.js';
import { inScope, query } from '../database/queries.js';
import { TransitPart } from '../models/transit.model.js';
import { ApiError } from '../utils/errors.js';
import { nothingImported } from '../utils/fileProblems.js';
import { inTurn, inWorker } from '../utils/inWorker.js';
import { validate } from '../utils/validate.js';

const PARTS_PER_STATEMENT = 8;

const tooLarge = (limit) => new ApiError(413, 'feed_too_large', `The feed is larger than the limit of ${limit}.`);

async function readInWorker(task, onProgress) {
  const { feed, refusal } = await inWorker(new URL('./gtfs/worker.js', import.meta.url), task, {
    onProgress,
    tooLarge,
  });
  if (refusal) throw refusal.limit ? tooLarge(refusal.limit) : nothingImported('bad_feed', refusal.errors);
  return feed;
}

/** A feed's rows, with their data as text, read a few at a time so that other requests get their turn. */
async function heldRows(feed) {
  const rows = [];
  for (let more = true; more; await nextTurn()) {
    const page = await query(
      'SELECT id, feed, data::text FROM transit_parts WHERE feed = $1 AND id > $2 ORDER BY id LIMIT $3',
      [feed, rows.at(-1)?.id ?? '', PARTS_PER_STATEMENT],
    );
    rows.push(...page);
    more = page.length === PARTS_PER_STATEMENT;
  }
  return rows;
}

async function stage(batch, parts, onProgress) {
  for (let first = 0; first < parts.length; first += PARTS_PER_STATEMENT) {
    onProgress({ stage: 'saving', percent: 90 + Math.floor((10 * first) / parts.length) });
    const some = parts.slice(first, first + PARTS_PER_STATEMENT);
    await query(
      'INSERT INTO transit_staging SELECT $1, id, data::json FROM unnest($2::text[], $3::text[]) AS part (id, data)',
      [batch, some.map(({ id }) => id), some.map(({ data }) => data)],
    );
    await nextTurn();
  }
}

/** Parts that have not changed are left alone, so that phones do not fetch them again. A suspended line stays so. */
const switchTo = (batch, feed, head) =>
  inScope('transit', async () => {
    const id = headId(feed);
    await query(
      `DELETE FROM transit_parts WHERE feed = $2 AND id <> $3
        AND id NOT IN (SELECT id FROM transit_staging WHERE batch = $1)`,
      [batch, feed, id],
    );
    await query(
      `INSERT INTO transit_parts AS held (id, feed, data) SELECT id, $2, data FROM transit_staging WHERE batch = $1
        ON CONFLICT (id) DO UPDATE SET data = excluded.data WHERE held.data::text <> excluded.data::text`,
      [batch, feed],
    );
    const held = await TransitPart.findByPk(id);
    const suspended = held?.data.suspended?.filter((lineId) => head.lines.some((line) => line.id === lineId)) ?? [];
    const data = { ...head, suspended };
    await (held ? held.update({ data }) : TransitPart.create({ id, feed, data }));
  });

async function save(feed, { head, parts }, onProgress) {
  const batch = randomUUID();
  try {
    await stage(batch, parts, onProgress);
    await switchTo(batch, feed, head);
  } finally {
    // Older rows were left by a server that stopped part-way.
    await query("DELETE FROM transit_staging WHERE batch = $1 OR created_at < now() - interval '1 day'", [batch]);
  }
}

async function runImport({ path, name, week, dryRun, onProgress }) {
  const held = await heldRows(name);
  const feed = await readInWorker({ path, name, week, held, today: qatarDate(new Date()) }, onProgress);
  const heldHead = await TransitPart.findByPk(headId(name));
  const unchanged = heldHead?.data.digest === feed.head.digest;
  if (!dryRun && !unchanged) await save(name, feed, onProgress);
  return { name, dry_run: dryRun, replaces: Boolean(heldHead), unchanged, ...feed.report };
}

const progressByName = new Map();

/** `{stage, percent}` of this process's import of a feed; the stage is null where there is none. */
export const importProgress = (name) => progressByName.get(name) ?? { stage: null, percent: 0 };

/**
 * Imports the GTFS zip at `path` as the feed `name`, in place of any feed of that name, all or nothing; `dryRun` only
 * reports. docs/transit.md describes the report.
 */
export async function importTransit({ path, dryRun = false, onProgress, ...choices }) {
  const { name, week } = validate(feedImportSchema, choices);
  function report(progress) {
    progressByName.set(name, progress);
    onProgress?.(progress);
  }
  report({ stage: 'waiting', percent: 0 });
  const done = inTurn(() => runImport({ path, name, week, dryRun, onProgress: report }));
  return done.finally(() => progressByName.delete(name));
}
