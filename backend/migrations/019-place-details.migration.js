export const sql = `
  ALTER TABLE places
    ADD address text,
    ADD address_ar text,
    ADD urgent_care text,
    ADD fame integer,
    ADD visit_minutes integer,
    ADD outdoor boolean NOT NULL DEFAULT false,
    ADD no_road boolean NOT NULL DEFAULT false;
  ALTER TABLE embassies ADD address_ar text;

  -- An import that was stopped part-way holds whole places, which need the flags too.
  UPDATE import_pages
    SET items = (SELECT json_agg(item || '{"outdoor": false, "no_road": false}') FROM jsonb_array_elements(items::jsonb) AS item)
    WHERE section = 'places' AND last_id IS NOT NULL;
`;
