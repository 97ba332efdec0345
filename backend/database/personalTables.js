import { sequelize } from './connection.js';
import { query } from './queries.js';

/** `personal`: users, all that refers to them at any remove, and what knows a person without such a key. */
const PERSONAL = `WITH RECURSIVE personal (oid) AS (
  SELECT oid FROM pg_class WHERE relnamespace = current_schema()::regnamespace AND relname IN
    ('users', 'sign_in_codes', 'rate_limits', 'queued_mail', 'push_deliveries', 'sync_deletions', 'sync_ticks')
  UNION SELECT conrelid FROM pg_constraint JOIN personal ON confrelid = personal.oid
)`;

export const personalTables = async () =>
  (await query(`${PERSONAL} SELECT oid::regclass::text AS name FROM personal ORDER BY name`)).map(({ name }) => name);

/**
 * The planner's statistics quote sample values, and outlive the rows that they came from. None are kept of a personal
 * table, except of its flags, counts, times and states. Giving a column its own type again drops those that it has,
 * which needs no superuser. PostgreSQL refuses that for a key that a trigger names.
 */
export const withholdStatistics = () =>
  sequelize.query(`DO $body$ DECLARE col record; BEGIN
    FOR col IN ${PERSONAL}
      SELECT attrelid::regclass AS owner, attname, format_type(atttypid, atttypmod) AS type,
        CASE WHEN attcollation <> 0 THEN 'COLLATE ' || attcollation::regcollation END AS collated,
        EXISTS (SELECT FROM pg_stats WHERE schemaname = current_schema()
                AND tablename = attrelid::regclass::text AND pg_stats.attname = pg_attribute.attname) AS sampled
      FROM pg_attribute JOIN personal ON attrelid = personal.oid
      WHERE attnum > 0 AND NOT attisdropped AND attstattarget IS DISTINCT FROM 0 AND attname NOT IN ('state', 'role')
        AND atttypid <> ALL ('{boolean, integer, bigint, timestamptz}'::regtype[])
    LOOP
      EXECUTE format('ALTER TABLE %s ALTER %I SET STATISTICS 0', col.owner, col.attname);
      CONTINUE WHEN NOT col.sampled;
      BEGIN
        EXECUTE format('ALTER TABLE %s ALTER %I TYPE %s %s', col.owner, col.attname, col.type, col.collated);
      EXCEPTION WHEN feature_not_supported THEN NULL;
      END;
    END LOOP;
  END $body$`);
