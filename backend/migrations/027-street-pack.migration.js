export const sql = `
  CREATE TABLE street_pack (
    etag text PRIMARY KEY,
    version integer NOT NULL,
    counts json NOT NULL,
    gzip bytea NOT NULL,
    imported_at timestamptz NOT NULL DEFAULT now()
  );
`;
