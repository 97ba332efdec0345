// booking_id is no foreign key: a ticket attached offline outlives a flight that another device deleted.
export const sql = `
  CREATE TABLE tickets (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
    booking_id uuid,
    name text,
    file bytea,
    file_type text,
    file_size integer,
    file_sha256 text,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
  );
  CREATE INDEX ON tickets (trip_id);
  CALL sync_table('tickets', 'tickets', 'own');
`;
