import DataLoader from 'dataloader';

/**
 * Lets requests that arrive together share one read. `readAll(keys)` gets each key once, and resolves to a Map.
 * Nothing is cached, so a caller sees all that was committed before it asked. Call it outside any transaction.
 */
export function batched(readAll) {
  async function inOrder(keys) {
    const found = await readAll([...new Set(keys)]);
    return keys.map((key) => found.get(key));
  }
  const loader = new DataLoader(inOrder, { cache: false, batchScheduleFn: setImmediate });
  return (key) => loader.load(key);
}
