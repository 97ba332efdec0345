// Reads one feed off the server's thread and compares it with the one held. Items come and go as JSON text.
import { createHash } from 'node:crypto';
import { parentPort, workerData } from 'node:worker_threads';
import { loadTimetable } from '#rules/transit/timetable.js';
import { FileRefused } from '#backend/utils/fileProblems.js';
import { readFeed } from './readFeed.js';

const STAGES = { reading: [0, 75], packing: [75, 15] };
let reported;

function onProgress(stage, share) {
  const [from, span] = STAGES[stage];
  const percent = Math.floor(from + span * share);
  if (percent !== reported) parentPort.postMessage({ progress: { stage, percent: (reported = percent) } });
}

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

try {
  const { items, ...report } = await readFeed(workerData, onProgress);
  const before = loadTimetable(workerData.held.map(({ data, ...row }) => ({ ...JSON.parse(data), ...row })));
  const after = loadTimetable(items);
  const [head, ...parts] = items.map(({ id, feed: _, ...data }) => ({ id, data: JSON.stringify(data) }));
  const hash = createHash('sha256');
  for (const { data } of [head, ...parts]) hash.update(data);

  parentPort.postMessage({
    feed: {
      head: { ...JSON.parse(head.data), digest: hash.digest('base64url') },
      parts,
      report: {
        ...report,
        stops: countChanges(before.stopById, after.stopById, ['name', 'name_ar', 'lat', 'lng']),
        lines: countChanges(before.lineById, after.lineById, ['name', 'name_ar', 'mode', 'colour']),
      },
    },
  });
} catch (error) {
  if (!(error instanceof FileRefused)) throw error;
  parentPort.postMessage({ refusal: error.refusal });
}
