import { flag, record, verbatim } from '../common/fields.js';
import { PUBLIC_COLLECTIONS } from './collections.js';
import { OWN_COLLECTIONS } from './records.js';

export const cursorField = verbatim(500);

/** `POST /sync`. A null cursor asks for a collection from its beginning. */
export const syncSchema = record({
  cursors: record(
    Object.fromEntries([...PUBLIC_COLLECTIONS, ...OWN_COLLECTIONS].map((name) => [name, cursorField])),
  ).required(),
  brief: flag(),
  map: flag(),
});
