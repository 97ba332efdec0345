import { sequelize } from '../database/connection.js';
import { query } from '../database/queries.js';
import { openVault } from '../database/vault.js';
import { newRow, permitNumberHash, placeOf } from '../models/sealedAnswers.js';

const BEFORE = `
  ALTER TABLE permit_applications DROP search_words;
  DROP FUNCTION companion_words, permit_words, search_form;
  ALTER TABLE permit_applications ADD answers bytea, ADD file_key bytea, ADD search_words bigint[],
    ADD passport_hashes bigint[], ADD touched_at timestamptz NOT NULL DEFAULT now(), ADD erase_on date, ADD erased_at timestamptz,
    ADD outcome jsonb;
  ALTER TABLE permit_events RENAME details TO clear_details;
  ALTER TABLE permit_events ADD details bytea;
  ALTER TABLE permit_pdfs ADD number_hash bytea;
  UPDATE idempotency_keys SET answer = json_build_object('id', answer -> 'id') WHERE answer::text LIKE '%"passport_number"%';
`;

// A change of type with USING writes the table anew, without the dropped columns and the rows as they were.
const AFTER = `
  ALTER TABLE permit_applications DROP given_names, DROP surname, DROP date_of_birth, DROP nationality, DROP passport_number,
    DROP passport_expiry, DROP stay_address, DROP companions, DROP permit_number, DROP reason_rejected,
    ALTER answers SET NOT NULL, ALTER answers TYPE bytea USING answers || '';
  ALTER TABLE permit_events DROP clear_details, ALTER details TYPE bytea USING details || '';
  ALTER TABLE permit_pdfs DROP permit_number, ALTER content TYPE bytea USING content || '';
  ALTER TABLE permit_documents ALTER file TYPE bytea USING file || '';
  ALTER TABLE idempotency_keys ALTER answer TYPE json USING (answer::text || '')::json;
  DROP FUNCTION plain_number;
  CREATE INDEX ON permit_pdfs (number_hash);
  CREATE INDEX ON permit_applications USING gin (search_words) WITH (fastupdate = off);
  CREATE INDEX ON permit_applications USING gin (passport_hashes) WITH (fastupdate = off);

  CREATE TABLE permit_looks (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    application_id uuid NOT NULL REFERENCES permit_applications ON DELETE CASCADE,
    editor_id uuid REFERENCES users ON DELETE SET NULL,
    action text NOT NULL,
    at timestamptz NOT NULL DEFAULT clock_timestamp()
  );
  INSERT INTO permit_looks (application_id, editor_id, action, at)
    SELECT application_id, editor_id, CASE WHEN from_state = to_state THEN 'replaced' ELSE to_state END, at FROM permit_events
    WHERE actor = 'editor' AND (from_state <> to_state OR to_state = 'approved') ORDER BY at;
  CREATE INDEX ON permit_looks (application_id);
  CREATE INDEX ON permit_looks (editor_id);

  -- The number of submitted applications in a state is the sum of its rows. A transaction changes a row that no other
  -- holds, or else adds one, so that counting never makes one writer wait for another.
  CREATE TABLE permit_tallies (id uuid PRIMARY KEY DEFAULT gen_random_uuid(), state text NOT NULL, total integer NOT NULL);
  INSERT INTO permit_tallies (state, total)
    SELECT state, count(*) FROM permit_applications WHERE submitted_at IS NOT NULL GROUP BY state;

  CREATE FUNCTION tally_permits(of_state text, change bigint) RETURNS void LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE permit_tallies SET total = total + change
      WHERE id = (SELECT id FROM permit_tallies WHERE state = of_state LIMIT 1 FOR UPDATE SKIP LOCKED);
    IF NOT FOUND THEN INSERT INTO permit_tallies (state, total) VALUES (of_state, change); END IF;
  END $$;

  CREATE FUNCTION count_permits() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    -- Rows that are inserted while sync is paused come from a backup, which brings its own tallies.
    IF TG_OP = 'INSERT' AND current_setting('sync.paused', true) = 'on' THEN RETURN NULL; END IF;
    IF TG_OP <> 'INSERT' THEN
      PERFORM tally_permits(state, -count(*)) FROM old_rows WHERE submitted_at IS NOT NULL GROUP BY state;
    END IF;
    IF TG_OP <> 'DELETE' THEN
      PERFORM tally_permits(state, count(*)) FROM new_rows WHERE submitted_at IS NOT NULL GROUP BY state;
    END IF;
    RETURN NULL;
  END $$;

  CREATE TRIGGER count_inserted AFTER INSERT ON permit_applications
    REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION count_permits();
  CREATE TRIGGER count_updated AFTER UPDATE ON permit_applications
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows EXECUTE FUNCTION count_permits();
  CREATE TRIGGER count_deleted AFTER DELETE ON permit_applications
    REFERENCING OLD TABLE AS old_rows EXECUTE FUNCTION count_permits();
`;

/** The rows of `sql`, `size` at a time, as they were when it began. */
async function* inBatches(sql, size) {
  await query(`DECLARE unsealed NO SCROLL CURSOR FOR ${sql}`);
  for (let rows; (rows = await query(`FETCH ${size} FROM unsealed`)).length;) yield rows;
  await query('CLOSE unsealed');
}

async function sealApplications(vault) {
  for await (const rows of inBatches('SELECT to_json(a) AS application FROM permit_applications a', 500))
    await query(
      `UPDATE permit_applications a SET (answers, file_key, search_words, passport_hashes, touched_at) =
         (s.answers, s.file_key, s.search_words, s.passport_hashes, a.updated_at)
       FROM json_populate_recordset(NULL::permit_applications, $1) s WHERE s.id = a.id`,
      [JSON.stringify(rows.map(({ application }) => newRow(vault, application)))],
    );
  for await (const rows of inBatches(
    'SELECT id, clear_details FROM permit_events WHERE clear_details IS NOT NULL',
    500,
  ))
    for (const { id, clear_details: details } of rows)
      await query('UPDATE permit_events SET details = $2 WHERE id = $1', [
        id,
        vault.sealJson(details, placeOf.event(id)),
      ]);
}

async function sealFiles(vault) {
  const withKey = (table) => `SELECT t.*, file_key FROM ${table} t JOIN permit_applications a ON a.id = application_id`;
  const seal = (row, content, place) =>
    vault.under(row.file_key, placeOf.fileKey(row.application_id)).seal(content, place);
  for await (const [row] of inBatches(withKey('permit_pdfs'), 1)) {
    const key = [row.application_id, row.traveller_id];
    await query(
      'UPDATE permit_pdfs SET content = $3, number_hash = $4 WHERE application_id = $1 AND traveller_id = $2',
      [...key, seal(row, row.content, placeOf.pdf(...key)), permitNumberHash(vault, row.permit_number ?? '')],
    );
  }
  for await (const [row] of inBatches(withKey('permit_documents'), 1))
    await query('UPDATE permit_documents SET file = $2 WHERE id = $1', [
      row.id,
      seal(row, row.file, `permit_documents/${row.id}`),
    ]);
  for await (const [{ id, file }] of inBatches('SELECT id, file FROM tickets', 1))
    await query('UPDATE tickets SET file = $2 WHERE id = $1', [id, vault.seal(file, `tickets/${id}`)]);
}

export async function up() {
  await sequelize.query(BEFORE);
  // A restore builds empty tables and then loads the backup's key, so none is made here unless there is work for it.
  if ((await query('SELECT FROM users LIMIT 1')).length) {
    const vault = await openVault();
    // Nothing changes for the phones, so no version does.
    await query("SET LOCAL sync.paused = 'on'");
    await sealApplications(vault);
    await sealFiles(vault);
    await query("SET LOCAL sync.paused = 'off'");
  }
  await sequelize.query(AFTER);
}
