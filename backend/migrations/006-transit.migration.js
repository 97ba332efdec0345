export const sql = `
  CREATE TABLE transit_parts (id text PRIMARY KEY, feed text NOT NULL, data json NOT NULL);
  CALL sync_table('transit_parts', 'transit', 'public');

  -- The parts of a feed that is being imported, which nobody reads until all of them are here.
  CREATE TABLE transit_staging (
    batch uuid,
    id text,
    data json NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (batch, id)
  );
`;
