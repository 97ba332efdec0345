const plainNumber = (row) => (row.permit_number ?? '').toUpperCase().replace(/[\s./-]/g, '');

function repeatedIn(rows, keyOf) {
  const counts = new Map();
  for (const row of rows) counts.set(keyOf(row), (counts.get(keyOf(row)) ?? 0) + 1);
  return (row) => row.ticked && counts.get(keyOf(row)) > 1;
}

/**
 * A batch's rows by where they stand. `hitchOf(row)` says why a matched row cannot be approved as it is. Of two ticked
 * files for one traveller, or with one number, neither is `ready`: only the editor can tell which is right.
 */
export function sortRows(rows) {
  const matched = rows.filter((row) => row.traveller && !row.done);
  const ticked = matched.filter((row) => row.ticked);
  const sharesTraveller = repeatedIn(ticked, (row) => `${row.application.id} ${row.traveller.id}`);
  const sharesNumber = repeatedIn(ticked, plainNumber);
  function hitchOf(row) {
    if (sharesTraveller(row)) return 'same_traveller';
    if (!plainNumber(row)) return 'no_number';
    return sharesNumber(row) ? 'same_number' : undefined;
  }
  const ready = ticked.filter((row) => !hitchOf(row));
  return {
    matched,
    ready,
    hitchOf,
    reading: rows.filter((row) => row.reading),
    left: rows.filter((row) => !row.reading && !row.traveller),
    done: rows.filter((row) => row.done),
  };
}
