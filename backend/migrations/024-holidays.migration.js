export const sql = `
  CREATE TABLE holidays (
    id uuid PRIMARY KEY,
    kind text NOT NULL,
    name_en text NOT NULL,
    name_ar text,
    start_date date NOT NULL,
    end_date date NOT NULL,
    expected boolean NOT NULL DEFAULT false,
    source text,
    checked_on date
  );
  CALL sync_table('holidays', 'holidays', 'public');
`;
