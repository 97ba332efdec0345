// Holds each declaration of rules/sync/records.js, its model and its table to each other.
import { RECORD_TYPES } from '#rules/sync/records.js';
import { query } from '../database/queries.js';
import { COLLECTIONS } from '../services/sync/collections.js';
import { useBackend } from './support/useBackend.js';

useBackend();

describe.each(Object.entries(RECORD_TYPES))('%s', (collection, { schema, scope, parent, ...type }) => {
  const { model } = COLLECTIONS[collection];
  const fields = Object.keys(schema().fields);
  const ask = (sql) => query(sql, [model.tableName]);

  test('the model has each field, and the table has the columns of the model', async () => {
    const columns = await ask(`SELECT attname::text AS name, format_type(atttypid, NULL) AS type FROM pg_attribute
      WHERE attrelid = $1::regclass AND attnum > 0 AND NOT attisdropped
        AND attname NOT IN ('sync_tick', 'file', 'file_key', 'search_words', 'passport_hashes', 'touched_at')`);
    const modelled = Object.entries(model.getAttributes()).map(([name, column]) => [
      name,
      String(column.type).toLowerCase().replace('decimal', 'numeric'),
    ]);
    expect(Object.fromEntries(columns.map((column) => [column.name, column.type]))).toEqual(
      Object.fromEntries(modelled.filter(([, columnType]) => columnType !== 'virtual')),
    );
    expect(Object.keys(model.getAttributes())).toEqual(expect.arrayContaining([...fields, ...(type.stamps ?? [])]));
  });

  test('the table is synced in its scope, and its rows go with their owner and their parent', async () => {
    const [{ triggers }] = await ask(
      "SELECT string_agg(pg_get_triggerdef(oid), ' ') AS triggers FROM pg_trigger WHERE tgrelid = $1::regclass",
    );
    expect(triggers).toContain(`sync_stamp('${collection}', 'own')`);
    expect(triggers.includes(`sync_share('${collection}')`)).toBe(scope === 'trip');
    const cascades = await ask(`SELECT confrelid::regclass::text AS name FROM pg_constraint
      WHERE conrelid = $1::regclass AND contype = 'f' AND confdeltype = 'c'`);
    const expected = ['users', ...(parent ? [COLLECTIONS[parent.collection].model.tableName] : [])];
    expect(cascades.map(({ name }) => name).sort()).toEqual(expected.sort());
  });

  test('the declaration names only fields of its schema, and follows its parent', () => {
    const named = [parent?.field ?? [], type.siblings ?? [], ...(type.together ?? [])].flat();
    expect(named.filter((field) => !fields.includes(field))).toEqual([]);
    expect(type.namedBy.filter((field) => !fields.includes(field) && !fields.includes(`${field}_en`))).toEqual([]);
    const order = Object.keys(RECORD_TYPES);
    expect(order.indexOf(parent?.collection)).toBeLessThan(order.indexOf(collection));
  });
});
