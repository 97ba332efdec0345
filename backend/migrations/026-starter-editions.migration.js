export const sql = `ALTER TABLE seeded ADD edition integer NOT NULL DEFAULT 1`;
