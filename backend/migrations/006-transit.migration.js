export const sql = `
  CREATE TABLE transit_parts (id text PRIMARY KEY, feed text NOT NULL, data json NOT NULL);
  CALL sync_table('transit_parts', 'transit', 'public');
`;
