const ignore = () => {};

/** Returns a function that runs each piece of work after the one before it has ended. */
export function oneAtATime() {
  let last = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(ignore);
    return result;
  };
}

/** Returns a function that runs `work` after any run under way. Calls made while one is waiting share it. */
export function sharedTurns(work) {
  const inTurn = oneAtATime();
  let waiting;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = undefined;
      return work();
    }));
}
