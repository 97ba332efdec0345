// A trip and all that is in it stay in their owner's scope. Each other member has a row in `sync_copies` for each
// record, stamped with a tick of that member's own scope, so one cursor still covers all that a person holds.
export const sql = `
  CREATE TABLE trip_members (
    trip_id uuid REFERENCES trips ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    joined_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (trip_id, user_id)
  );
  CREATE INDEX ON trip_members (user_id);

  CREATE TABLE trip_links (
    code text PRIMARY KEY,
    trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    UNIQUE (trip_id, user_id, kind)
  );
  CREATE INDEX ON trip_links (user_id);

  CREATE TABLE trip_changes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    at timestamptz NOT NULL DEFAULT clock_timestamp(),
    change jsonb NOT NULL
  );
  CREATE INDEX ON trip_changes (trip_id, id);
  CREATE INDEX ON trip_changes (user_id);

  CREATE TABLE sync_copies (
    section text,
    id uuid,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    sync_tick bigint NOT NULL,
    PRIMARY KEY (section, id, user_id)
  );
  CREATE INDEX ON sync_copies (user_id, section, sync_tick, (id::text COLLATE "C"));

  -- A transaction may write in several scopes by turns, and keeps one tick for each.
  CREATE OR REPLACE FUNCTION sync_tick(of_scope text) RETURNS bigint LANGUAGE plpgsql AS $$
  DECLARE
    held jsonb := coalesce(nullif(current_setting('sync.ticks', true), ''), '{}');
    next_tick bigint := held ->> of_scope;
  BEGIN
    IF next_tick IS NOT NULL THEN RETURN next_tick; END IF;
    PERFORM pg_advisory_xact_lock(hashtextextended(of_scope, 0));
    INSERT INTO sync_ticks
      SELECT of_scope, greatest(max(tick) + 1, (extract(epoch FROM clock_timestamp()) * 1000000)::bigint)
      FROM sync_ticks WHERE scope = of_scope
      RETURNING tick INTO next_tick;
    PERFORM set_config('sync.ticks', (held || jsonb_build_object(of_scope, next_tick))::text, true);
    RETURN next_tick;
  END $$;

  CREATE FUNCTION sync_take(of_section text, record_id uuid, person uuid) RETURNS void LANGUAGE sql AS $$
    DELETE FROM sync_copies WHERE section = of_section AND id = record_id AND user_id = person;
    INSERT INTO sync_deletions VALUES (person::text, of_section, record_id::text, sync_tick(person::text))
      ON CONFLICT (scope, section, id) DO UPDATE SET sync_tick = excluded.sync_tick;
  $$;

  CREATE FUNCTION sync_give(of_section text, record_id uuid, person uuid) RETURNS void LANGUAGE sql AS $$
    DELETE FROM sync_deletions WHERE scope = person::text AND section = of_section AND id = record_id::text COLLATE "C";
    INSERT INTO sync_copies VALUES (of_section, record_id, person, sync_tick(person::text))
      ON CONFLICT (section, id, user_id) DO UPDATE SET sync_tick = excluded.sync_tick;
  $$;

  -- Its argument is the section. A record changes owner when it moves to another trip, or when its trip is handed on.
  CREATE FUNCTION sync_share() RETURNS trigger LANGUAGE plpgsql AS $$
  DECLARE
    trip uuid;
    members uuid[] := '{}';
  BEGIN
    IF current_setting('sync.paused', true) = 'on' THEN RETURN NULL; END IF;
    IF TG_OP <> 'DELETE' THEN
      IF TG_TABLE_NAME = 'trips' THEN trip := NEW.id; ELSE trip := NEW.trip_id; END IF;
      members := ARRAY(SELECT user_id FROM trip_members WHERE trip_id = trip);
    END IF;
    IF TG_OP = 'UPDATE' AND OLD.user_id <> NEW.user_id THEN
      PERFORM sync_take(TG_ARGV[0], NEW.id, OLD.user_id);
      DELETE FROM sync_copies WHERE section = TG_ARGV[0] AND id = NEW.id AND user_id = NEW.user_id;
      DELETE FROM sync_deletions
        WHERE scope = NEW.user_id::text AND section = TG_ARGV[0] AND id = NEW.id::text COLLATE "C";
    END IF;
    IF TG_OP <> 'INSERT' THEN
      PERFORM sync_take(section, id, user_id) FROM sync_copies
        WHERE section = TG_ARGV[0] AND id = OLD.id AND user_id <> ALL (members);
    END IF;
    PERFORM sync_give(TG_ARGV[0], NEW.id, member) FROM unnest(members) member;
    RETURN NULL;
  END $$;

  -- For a table that sync_table has made 'own'.
  CREATE PROCEDURE share_table(name text, section text) LANGUAGE plpgsql AS $$
  DECLARE
    paused text := coalesce(current_setting('sync.paused', true), '');
  BEGIN
    EXECUTE format('ALTER TABLE %I ADD added_by uuid, ADD changed_by uuid', name);
    PERFORM set_config('sync.paused', 'on', true);
    EXECUTE format('UPDATE %I SET added_by = user_id, changed_by = user_id', name);
    PERFORM set_config('sync.paused', paused, true);
    EXECUTE format('CREATE INDEX ON %I (added_by) WHERE added_by <> user_id', name);
    EXECUTE format('CREATE INDEX ON %I (changed_by) WHERE changed_by <> user_id', name);
    EXECUTE format('CREATE TRIGGER sync_share AFTER INSERT OR UPDATE OR DELETE ON %I
      FOR EACH ROW EXECUTE FUNCTION sync_share(%L)', name, section);
  END $$;

  CALL share_table('trips', 'trips');
  CALL share_table('plan_items', 'plan-items');
  CALL share_table('flights', 'flights');
  CALL share_table('stays', 'stays');
  CALL share_table('tickets', 'tickets');
`;
