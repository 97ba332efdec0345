export const sql = `
  CREATE TABLE data_key (
    the_only_one boolean PRIMARY KEY DEFAULT true CHECK (the_only_one),
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    key bytea NOT NULL,
    salt bytea
  );
  ALTER TABLE data_key ALTER key SET STATISTICS 0;
`;
