export const sql = `
  ALTER TABLE permit_applications
    ADD companions jsonb NOT NULL DEFAULT '[]',
    ADD document_ids jsonb NOT NULL DEFAULT '[]',
    ADD edited_at jsonb NOT NULL DEFAULT '{}',
    ADD attention text CHECK (attention IN ('asked', 'corrected'));
  ALTER TABLE permit_events ADD details jsonb;

  -- A PDF is one traveller's. Its row carries the number and digest, so that another holder of either is found by index.
  ALTER TABLE permit_pdfs ADD traveller_id uuid, ADD permit_number text, ADD sha256 text;
  UPDATE permit_pdfs SET (traveller_id, permit_number, sha256) =
    (SELECT id, permit_number, permit_pdf_sha256 FROM permit_applications WHERE id = application_id);
  ALTER TABLE permit_pdfs DROP CONSTRAINT permit_pdfs_pkey, ADD PRIMARY KEY (application_id, traveller_id);
  DROP INDEX permit_applications_plain_number_idx, permit_applications_permit_pdf_sha256_idx;
  CREATE INDEX ON permit_pdfs (plain_number(permit_number));
  CREATE INDEX ON permit_pdfs (sha256);

  CREATE FUNCTION companion_words(companions jsonb) RETURNS tsvector LANGUAGE sql IMMUTABLE
    RETURN array_to_tsvector(ARRAY(
      SELECT unnest(tsvector_to_array(permit_words(
        coalesce(given_names, '') || ' ' || coalesce(surname, ''), coalesce(passport_number, ''), '', coalesce(permit_number, ''))))
      FROM jsonb_to_recordset(companions) AS (given_names text, surname text, passport_number text, permit_number text)));
  ALTER TABLE permit_applications DROP search_words;
  ALTER TABLE permit_applications ADD search_words tsvector GENERATED ALWAYS AS (
    CASE WHEN submitted_at IS NOT NULL THEN permit_words(
      coalesce(given_names, '') || ' ' || coalesce(surname, ''),
      coalesce(passport_number, ''), coalesce(reference, ''), coalesce(permit_number, '')) || companion_words(companions) END
  ) STORED;
  CREATE INDEX ON permit_applications USING gin (search_words) WITH (fastupdate = off);

  CREATE TABLE permit_documents (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    application_id uuid NOT NULL REFERENCES permit_applications ON DELETE CASCADE,
    traveller_id uuid,
    kind text NOT NULL,
    file bytea,
    file_type text,
    file_size integer,
    file_sha256 text,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
  );
  CREATE INDEX ON permit_documents (application_id);
  CALL sync_table('permit_documents', 'permit-documents', 'own');
`;
