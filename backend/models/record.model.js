import { defineModel } from '../database/models.js';
import { query } from '../database/queries.js';
import { openVault } from '../database/vault.js';
import { BOOLEAN, DATE, DECIMAL, DOUBLE, INSTANT, INTEGER, JSONB, synced, TEXT, UUID } from './columns.js';
import { fileVaultOf } from './permit.model.js';

const BY_FORMAT = { uuid: UUID, date: DATE, 'date-time': INSTANT, decimal: DECIMAL };
const BY_TYPE = { string: TEXT, boolean: BOOLEAN, number: DOUBLE };

function columnFor({ type, meta, tests }) {
  if (tests.some(({ name }) => name === 'integer')) return INTEGER;
  return BY_FORMAT[meta?.format] ?? BY_TYPE[type] ?? JSONB;
}

/** The model of a record type of rules/sync/records.js: a column for each field of its schema. */
export const recordModel = (collection, { schema, scope, stamps = [], file }) =>
  defineModel(
    collection.replaceAll('-', '_'),
    synced({
      user_id: UUID,
      ...(scope === 'trip' && { added_by: UUID, changed_by: UUID }),
      ...Object.fromEntries(
        Object.entries(schema().describe().fields).map(([name, field]) => [name, columnFor(field)]),
      ),
      ...(file && { file_type: TEXT, file_size: INTEGER, file_sha256: TEXT }),
      ...Object.fromEntries(stamps.map((name) => [name, INSTANT])),
    }),
  );

async function vaultOfFile(model, id) {
  const { application_id: applicationId } = await model.findByPk(id, { raw: true });
  return applicationId ? fileVaultOf(applicationId) : openVault();
}

// The column `file` is in no model, so that only these two touch a file's content.
export async function saveFile(model, id, content) {
  const sealed = (await vaultOfFile(model, id)).seal(content, `${model.tableName}/${id}`);
  await query(`UPDATE ${model.tableName} SET file = $2 WHERE id = $1`, [id, sealed]);
}

export async function loadFile(model, id) {
  const [{ file }] = await query(`SELECT file FROM ${model.tableName} WHERE id = $1`, [id]);
  return (await vaultOfFile(model, id)).open(file, `${model.tableName}/${id}`);
}
