export const sql = `
  ALTER TABLE official_updates
    ADD urgent boolean NOT NULL DEFAULT false, ADD ends_at timestamptz, ADD withdrawn boolean NOT NULL DEFAULT false;
  ALTER TABLE announced_updates ADD urgent boolean NOT NULL DEFAULT false;
  ALTER TABLE push_tokens ADD urgent_channel boolean NOT NULL DEFAULT false;

  ALTER TABLE push_deliveries ADD urgent boolean NOT NULL DEFAULT false;
  DROP INDEX push_deliveries_to_everyone_id_idx;
  CREATE INDEX ON push_deliveries (urgent DESC, to_everyone, id) WHERE ticket_id IS NULL;
`;
