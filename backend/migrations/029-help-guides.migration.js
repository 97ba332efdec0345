export const sql = `
  CREATE TABLE help_guides (
    id uuid PRIMARY KEY,
    title_en text NOT NULL,
    title_ar text,
    keywords text,
    "order" integer NOT NULL DEFAULT 0,
    steps jsonb NOT NULL,
    url text,
    source text,
    checked_on date
  );
  CALL sync_table('help_guides', 'help-guides', 'public');
`;
