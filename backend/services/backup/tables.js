import { query } from '#backend/database/queries.js';

/** The tables that hold data, each after those that it refers to. The catalogue is asked, so none can be forgotten. */
export async function listTables() {
  const tables = await query(`
    SELECT relname::text AS name,
      ARRAY(SELECT quote_ident(attname) FROM pg_attribute
            WHERE attrelid = t.oid AND attnum > 0 AND NOT attisdropped AND attgenerated = '' ORDER BY attnum) AS columns,
      ARRAY(SELECT quote_ident(attname) FROM pg_attribute WHERE attrelid = t.oid AND atttypid = 'bytea'::regtype) AS file_columns,
      ARRAY(SELECT confrelid::regclass::text FROM pg_constraint
            WHERE conrelid = t.oid AND contype = 'f' AND confrelid <> t.oid) AS parents
    FROM pg_class t WHERE relkind = 'r' AND relnamespace = current_schema()::regnamespace AND relname <> 'migrations'
    ORDER BY relname`);
  const byName = new Map(tables.map((table) => [table.name, table]));
  const withParents = (table) => [...table.parents.flatMap((name) => withParents(byName.get(name))), table];
  return [...new Set(tables.flatMap(withParents))];
}

export async function dropEverything() {
  const statements = await query(`
    SELECT format('DROP TABLE %s CASCADE', oid::regclass) AS sql
    FROM pg_class WHERE relkind = 'r' AND relnamespace = current_schema()::regnamespace
    UNION ALL SELECT format('DROP ROUTINE IF EXISTS %s CASCADE', oid::regprocedure)
    FROM pg_proc WHERE pronamespace = current_schema()::regnamespace
      AND NOT EXISTS (SELECT FROM pg_depend WHERE objid = pg_proc.oid AND deptype = 'e')`);
  for (const { sql } of statements) await query(sql);
}

/** Moves each counter past the rows that were loaded. */
export async function advanceSequences() {
  const statements = await query(`
    SELECT format('SELECT setval(%L, max(%I)) FROM %I', sequence, column_name, table_name) AS sql
    FROM information_schema.columns, pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) AS sequence
    WHERE table_schema = current_schema() AND sequence IS NOT NULL`);
  for (const { sql } of statements) await query(sql);
}
