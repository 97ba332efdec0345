/** As `Map.groupBy`, which Hermes and Node 20 lack. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** `make(key)`, worked out at its first use and then kept, in a WeakMap if one is given. */
export function kept(make, made = new Map()) {
  return (key) => {
    if (!made.has(key)) made.set(key, make(key));
    return made.get(key);
  };
}
