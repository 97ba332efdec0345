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
    permit_number text,
    submitted_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
  );
  CREATE UNIQUE INDEX ON permit_applications (user_id) WHERE state IN ('draft', 'submitted', 'under_review');
  CALL sync_table('permit_applications', 'permits', 'own');
`;
