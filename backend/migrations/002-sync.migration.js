// Triggers keep the sync books, so every way of writing a row (model, import, SQL) reaches the phones.
//
// A scope is one person's records, or one public section. A transaction that writes in a scope takes the scope's
// lock and one tick, and stamps its rows with that tick. Ticks therefore commit in order, and a cursor cannot pass
// a row that commits late. A tick is the time in microseconds, so none is issued twice even after a restore, and a
// cursor whose tick is not in `sync_ticks` comes from a history that this database does not have.
export const sql = `
  CREATE TABLE sync_ticks (scope text, tick bigint, PRIMARY KEY (scope, tick));

  CREATE TABLE sync_deletions (
    scope text,
    section text,
    id text COLLATE "C",
    sync_tick bigint NOT NULL,
    PRIMARY KEY (scope, section, id)
  );
  CREATE INDEX ON sync_deletions (scope, section, sync_tick, id);

  CREATE FUNCTION sync_tick(of_scope text) RETURNS bigint LANGUAGE plpgsql AS $$
  DECLARE
    held text := current_setting('sync.held', true);
    next_tick bigint;
  BEGIN
    IF split_part(held, '|', 1) = of_scope THEN RETURN split_part(held, '|', 2)::bigint; END IF;
    PERFORM pg_advisory_xact_lock(hashtextextended(of_scope, 0));
    INSERT INTO sync_ticks
      SELECT of_scope, greatest(max(tick) + 1, (extract(epoch FROM clock_timestamp()) * 1000000)::bigint)
      FROM sync_ticks WHERE scope = of_scope
      RETURNING tick INTO next_tick;
    PERFORM set_config('sync.held', of_scope || '|' || next_tick, true);
    RETURN next_tick;
  END $$;

  -- Arguments: the section, and 'own' or 'public'. SET LOCAL sync.paused = 'on' leaves rows as they are written.
  CREATE FUNCTION sync_stamp() RETURNS trigger LANGUAGE plpgsql AS $$
  DECLARE
    written record := CASE WHEN TG_OP = 'DELETE' THEN OLD ELSE NEW END;
    row_scope text := TG_ARGV[0];
  BEGIN
    IF current_setting('sync.paused', true) = 'on' THEN RETURN written; END IF;
    IF TG_ARGV[1] = 'own' THEN row_scope := written.user_id::text; END IF;
    IF TG_OP = 'DELETE' THEN
      INSERT INTO sync_deletions VALUES (row_scope, TG_ARGV[0], OLD.id::text, sync_tick(row_scope))
        ON CONFLICT (scope, section, id) DO UPDATE SET sync_tick = excluded.sync_tick;
      RETURN OLD;
    END IF;
    NEW.sync_tick := sync_tick(row_scope);
    NEW.updated_at := clock_timestamp();
    IF TG_OP = 'UPDATE' THEN
      NEW.version := OLD.version + 1;
    ELSIF TG_ARGV[1] = 'public' THEN
      DELETE FROM sync_deletions WHERE scope = row_scope AND section = row_scope AND id = NEW.id::text COLLATE "C";
    ELSIF EXISTS (
      SELECT FROM sync_deletions WHERE scope = row_scope AND section = TG_ARGV[0] AND id = NEW.id::text COLLATE "C"
    ) THEN
      -- What a visitor has deleted is not brought back by a write that arrives late.
      RETURN NULL;
    END IF;
    RETURN NEW;
  END $$;

  CREATE PROCEDURE sync_table(name text, section text, kind text) LANGUAGE plpgsql AS $$
  BEGIN
    EXECUTE format('ALTER TABLE %I ADD version integer NOT NULL DEFAULT 1, ADD sync_tick bigint NOT NULL,
      ADD updated_at timestamptz NOT NULL DEFAULT now()', name);
    EXECUTE format('CREATE INDEX ON %I (%s sync_tick, (id::text COLLATE "C"))', name,
      CASE WHEN kind = 'own' THEN 'user_id,' ELSE '' END);
    EXECUTE format('CREATE TRIGGER sync_stamp BEFORE INSERT OR UPDATE OR DELETE ON %I
      FOR EACH ROW EXECUTE FUNCTION sync_stamp(%L, %L)', name, section, kind);
  END $$;
`;
