export const sql = `
  CREATE TABLE entry_rules (
    id uuid PRIMARY KEY,
    country text NOT NULL UNIQUE,
    kind text NOT NULL,
    max_days integer,
    extension_days integer,
    fee_qar numeric(10, 2),
    bring text,
    bring_ar text,
    note text,
    note_ar text,
    url text,
    source_date date,
    source text,
    checked_on date
  );
  CALL sync_table('entry_rules', 'entry-rules', 'public');
`;
