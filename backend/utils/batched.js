import { setImmediate as nextTurn } from 'node:timers/promises';

const LONGEST_WAIT_MS = 50;

/** Resolves when `work` has ended, or sooner if it is slow: a hung read must not hold up those after it. */
const ended = (work) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, LONGEST_WAIT_MS);
    const end = () => resolve(clearTimeout(timer));
    work.then(end, end);
  });

/**
 * Lets requests that arrive together share one read. `readAll(keys)` resolves to a Map. A read starts only after the
 * last of its callers has asked, so each sees all that was committed before it asked. Call it outside any transaction.
 */
export function batched(readAll) {
  let previous = Promise.resolve();
  let waiting;

  async function read(keys) {
    await previous;
    await nextTurn();
    waiting = undefined;
    const found = readAll([...keys]);
    previous = ended(found);
    return found;
  }

  return async (key) => {
    if (!waiting) {
      const keys = new Set();
      waiting = { keys, found: read(keys) };
    }
    waiting.keys.add(key);
    return (await waiting.found).get(key);
  };
}
