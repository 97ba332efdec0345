export const sql = `
  CREATE TABLE permit_notes (
    id uuid PRIMARY KEY,
    application_id uuid NOT NULL REFERENCES permit_applications ON DELETE CASCADE,
    editor_id uuid REFERENCES users ON DELETE SET NULL,
    sealed bytea NOT NULL,
    at timestamptz NOT NULL DEFAULT clock_timestamp()
  );
  CREATE INDEX ON permit_notes (application_id, at);
  CREATE INDEX ON permit_notes (editor_id);

  CREATE TABLE rejection_reasons (
    id uuid PRIMARY KEY,
    text_en text NOT NULL,
    text_ar text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
  );
`;
