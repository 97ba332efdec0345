export const sql = `
  -- An import's whole records, in pages by id, and its OpenStreetMap links, in pages with no last_id.
  -- A page counts once it has a sync_tick. See services/imports/staging.js.
  CREATE TABLE import_pages (
    batch uuid,
    number integer,
    section text NOT NULL,
    last_id text COLLATE "C",
    items json NOT NULL,
    sync_tick bigint,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (batch, number)
  );

  -- What OpenStreetMap last said of a place. The row outlives the place, so that a deleted one is not added again.
  CREATE TABLE osm_links (id uuid PRIMARY KEY, element text NOT NULL, said json NOT NULL);
`;
