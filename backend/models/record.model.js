import { defineModel } from '../database/models.js';
import { query } from '../database/queries.js';
import { BOOLEAN, DATE, DECIMAL, DOUBLE, INSTANT, INTEGER, JSONB, synced, TEXT, UUID } from './columns.js';

const BY_FORMAT = { uuid: UUID, date: DATE, 'date-time': INSTANT, decimal: DECIMAL };
const BY_TYPE = { string: TEXT, boolean: BOOLEAN, number: DOUBLE };

function columnFor({ type, meta, tests }) {
  if (tests.some(({ name }) => name === 'integer')) return INTEGER;
  return BY_FORMAT[meta?.format] ?? BY_TYPE[type] ?? JSONB;
}

/** The model of a record type of rules/sync/records.js: a column for each field of its schema. */
export const recordModel = (collection, { schema, stamps = [], file }) =>
  defineModel(
    collection.replaceAll('-', '_'),
    synced({
      user_id: UUID,
      ...Object.fromEntries(
        Object.entries(schema().describe().fields).map(([name, field]) => [name, columnFor(field)]),
      ),
      ...(file && { file_type: TEXT, file_size: INTEGER, file_sha256: TEXT }),
      ...Object.fromEntries(stamps.map((name) => [name, INSTANT])),
    }),
  );

// The column `file` is in no model, so that only these two touch a file's content.
export const saveFile = (model, id, content) =>
  query(`UPDATE ${model.tableName} SET file = $2 WHERE id = $1`, [id, content]);

export async function loadFile(model, id) {
  const [{ file }] = await query(`SELECT file FROM ${model.tableName} WHERE id = $1`, [id]);
  return Buffer.from(file);
}
