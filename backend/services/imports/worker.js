// Runs a kind's reader off the server's thread.
import { parentPort, workerData } from 'node:worker_threads';
import { FileRefused } from '#backend/utils/fileProblems.js';

let told;

function onProgress(stage, percent) {
  if (percent !== told) parentPort.postMessage({ progress: { stage, percent: (told = percent) } });
}

try {
  const { readChanges } = await import(workerData.reader);
  const changes = await readChanges(workerData.task, onProgress);
  // Bytes are handed over without a copy, which for text would hold up the server's thread.
  for (const page of changes.pages) page.items = new TextEncoder().encode(page.items);
  const buffers = changes.pages.map(({ items }) => items.buffer);
  parentPort.postMessage({ changes }, buffers);
} catch (error) {
  if (!(error instanceof FileRefused)) throw error;
  parentPort.postMessage({ refusal: error.refusal });
}
