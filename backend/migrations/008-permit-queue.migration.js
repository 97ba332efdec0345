// lower() follows the database's locale, which may know only A to Z. These are the other capitals, up to Armenian.
const CAPITALS = Array.from({ length: 0x4d0 }, (_, index) => String.fromCharCode(0xc0 + index))
  .filter((letter) => letter === letter.normalize('NFD') && letter !== letter.toLowerCase())
  .join('');
const SMALL_LETTERS = [...CAPITALS].map((letter) => letter.toLowerCase()).join('');

export const sql = `
  CREATE INDEX ON permit_applications (state, submitted_at, id);
  CREATE INDEX ON permit_applications (state, arrival_date, id) WHERE submitted_at IS NOT NULL;

  -- Drops case, accents and Arabic letter variants, as searchWords does.
  CREATE FUNCTION search_form(words text) RETURNS text LANGUAGE sql IMMUTABLE
    RETURN CASE WHEN octet_length(words) = length(words) THEN lower(words COLLATE "C") ELSE translate(
      lower(regexp_replace(normalize(words, NFD), '[\\u0300-\\u036f\\u0640\\u064b-\\u065f\\u0670]', '', 'g') COLLATE "C"),
      'ıςةىیکٱ${CAPITALS}', 'iσهييكا${SMALL_LETTERS}') END;

  -- Each word of the name, also without the Arabic article; the name run together; and each number whole.
  CREATE FUNCTION permit_words(name text, passport text, reference text, permit text) RETURNS tsvector
    LANGUAGE sql IMMUTABLE
    RETURN array_to_tsvector(array_remove(regexp_split_to_array(search_form(
      name || ' ' || regexp_replace(name, '(^|[ -])ال', ' ', 'g') || ' ' || translate(name, ' -', '') || ' ' ||
      passport || ' ' || reference || ' ' || replace(reference, '-', '') || ' ' ||
      regexp_replace(permit, '[ -/:-@[-\`{-~]', '', 'g')), '[ -]+'), ''));

  ALTER TABLE permit_applications ADD search_words tsvector GENERATED ALWAYS AS (
    CASE WHEN submitted_at IS NOT NULL THEN permit_words(
      coalesce(given_names, '') || ' ' || coalesce(surname, ''),
      coalesce(passport_number, ''), coalesce(reference, ''), coalesce(permit_number, '')) END
  ) STORED;
  CREATE INDEX ON permit_applications USING gin (search_words) WITH (fastupdate = off);

  -- The number of submitted applications in a state is the sum of its rows. A transaction changes a row that no other
  -- holds, or else adds one, so that counting never makes one writer wait for another.
  CREATE TABLE permit_tallies (id uuid PRIMARY KEY DEFAULT gen_random_uuid(), state text NOT NULL, total integer NOT NULL);
  INSERT INTO permit_tallies (state, total)
    SELECT state, count(*) FROM permit_applications WHERE submitted_at IS NOT NULL GROUP BY state;

  CREATE FUNCTION tally_permits(of_state text, change bigint) RETURNS void LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE permit_tallies SET total = total + change
      WHERE id = (SELECT id FROM permit_tallies WHERE state = of_state LIMIT 1 FOR UPDATE SKIP LOCKED);
    IF NOT FOUND THEN INSERT INTO permit_tallies (state, total) VALUES (of_state, change); END IF;
  END $$;

  CREATE FUNCTION count_permits() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    -- Rows that are inserted while sync is paused come from a backup, which brings its own tallies.
    IF TG_OP = 'INSERT' AND current_setting('sync.paused', true) = 'on' THEN RETURN NULL; END IF;
    IF TG_OP <> 'INSERT' THEN
      PERFORM tally_permits(state, -count(*)) FROM old_rows WHERE submitted_at IS NOT NULL GROUP BY state;
    END IF;
    IF TG_OP <> 'DELETE' THEN
      PERFORM tally_permits(state, count(*)) FROM new_rows WHERE submitted_at IS NOT NULL GROUP BY state;
    END IF;
    RETURN NULL;
  END $$;

  CREATE TRIGGER count_inserted AFTER INSERT ON permit_applications
    REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION count_permits();
  CREATE TRIGGER count_updated AFTER UPDATE ON permit_applications
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows EXECUTE FUNCTION count_permits();
  CREATE TRIGGER count_deleted AFTER DELETE ON permit_applications
    REFERENCING OLD TABLE AS old_rows EXECUTE FUNCTION count_permits();
`;
