import { defineModel } from '../database/models.js';
import { BOOLEAN, DATE, DECIMAL, DOUBLE, INSTANT, INTEGER, JSONB, synced, TEXT, UUID } from './columns.js';

const BY_FORMAT = { uuid: UUID, date: DATE, 'date-time': INSTANT, decimal: DECIMAL };
const BY_TYPE = { string: TEXT, boolean: BOOLEAN, number: DOUBLE };

function columnFor({ type, meta, tests }) {
  if (tests.some(({ name }) => name === 'integer')) return INTEGER;
  return BY_FORMAT[meta?.format] ?? BY_TYPE[type] ?? JSONB;
}

/** The model of a record type of rules/sync/records.js: a column for each field of its schema. */
export const recordModel = (collection, { schema, stamps = [] }) =>
  defineModel(
    collection.replaceAll('-', '_'),
    synced({
      user_id: UUID,
      ...Object.fromEntries(
        Object.entries(schema().describe().fields).map(([name, field]) => [name, columnFor(field)]),
      ),
      ...Object.fromEntries(stamps.map((name) => [name, INSTANT])),
    }),
  );
