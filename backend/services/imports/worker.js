// Plans an import off the server's thread. Records come and go as pages of JSON text.
import fs from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { FileRefused } from '#backend/utils/fileProblems.js';
import { planImport } from './plan.js';

const { section, path, pageSize, photos } = workerData;
const [held, links] = [workerData.held, workerData.links].map((pages = []) =>
  pages.flatMap((page) => JSON.parse(page)),
);

// Bytes are handed over without a copy, which for text would hold up the server's thread.
const utf8 = new TextEncoder();

const pagesOf = (items, lastIdOf) =>
  Array.from({ length: Math.ceil(items.length / pageSize) }, (_, number) => {
    const page = items.slice(number * pageSize, (number + 1) * pageSize);
    return { lastId: lastIdOf(page), items: utf8.encode(JSON.stringify(page)) };
  });

async function plan() {
  const planned = await planImport({ section, bytes: await fs.readFile(path), held, links, photos, at: new Date() });
  const pages = [...pagesOf(planned.records, (page) => page.at(-1).id), ...pagesOf(planned.links, () => null)];
  parentPort.postMessage(
    { report: planned.report, pages },
    pages.map(({ items }) => items.buffer),
  );
}

try {
  await plan();
} catch (error) {
  if (!(error instanceof FileRefused)) throw error;
  parentPort.postMessage({ refusal: error.refusal });
}
