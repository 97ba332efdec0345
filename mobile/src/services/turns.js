import pLimit from 'p-limit';

/** Returns a function that runs `work` after any run under way. Calls made while one is waiting share it. */
export function sharedTurns(work) {
  const inTurn = pLimit(1);
  let waiting;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = undefined;
      return work();
    }));
}
