export const sql = `
  CREATE TABLE permit_applications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    state text NOT NULL DEFAULT 'draft'
      CHECK (state IN ('draft', 'submitted', 'under_review', 'approved', 'rejected', 'withdrawn')),
    given_names text,
    surname text,
    date_of_birth date,
    nationality text,
    passport_number text,
    passport_expiry date,
    arrival_date date,
    departure_date date,
    stay_address text,
    reason_rejected text,
    permit_pdf_path text,
    permit_pdf_sha256 text,
    permit_number text,
    reference text UNIQUE,
    submitted_version integer,
    submitted_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
  );
  CREATE UNIQUE INDEX ON permit_applications (user_id) WHERE state IN ('draft', 'submitted', 'under_review');
  CALL sync_table('permit_applications', 'permits', 'own');

  CREATE TABLE permit_events (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    application_id uuid NOT NULL REFERENCES permit_applications ON DELETE CASCADE,
    from_state text NOT NULL,
    to_state text NOT NULL,
    at timestamptz NOT NULL DEFAULT clock_timestamp(),
    actor text NOT NULL CHECK (actor IN ('user', 'editor')),
    editor_id uuid REFERENCES users ON DELETE SET NULL
  );
  CREATE INDEX ON permit_events (application_id, at);
  CREATE INDEX ON permit_events (editor_id) WHERE editor_id IS NOT NULL;

  CREATE TABLE permit_pdfs (
    application_id uuid PRIMARY KEY REFERENCES permit_applications ON DELETE CASCADE,
    content bytea NOT NULL
  );
`;
