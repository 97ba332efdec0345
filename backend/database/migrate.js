import { Umzug } from 'umzug';
import { OperatorError } from '../utils/errors.js';
import { loadModules } from '../utils/loadModules.js';
import { sequelize } from './connection.js';
import { withholdStatistics } from './personalTables.js';
import { inScope, query } from './queries.js';

export const isSetUp = async () => (await query("SELECT to_regclass('migrations') IS NOT NULL AS found"))[0].found;

export const appliedMigrations = async () =>
  (await query('SELECT name FROM migrations ORDER BY name')).map(({ name }) => name);

const storage = {
  executed: appliedMigrations,
  logMigration: ({ name }) => query('INSERT INTO migrations (name) VALUES ($1)', [name]),
  unlogMigration: ({ name }) => query('DELETE FROM migrations WHERE name = $1', [name]),
};

/**
 * Applies what is pending in one transaction, under a lock, so that servers that start together migrate once.
 * `only` names the migrations of an earlier release, to build the tables that its backup fits.
 */
export async function migrate(only) {
  const migrations = (await loadModules('migrations', '.migration.js')).map(({ name, exports }) => ({
    name,
    up: exports.up ?? (() => sequelize.query(exports.sql)),
  }));
  await inScope('migrations', async () => {
    await query('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
    const unknown = (only ?? (await appliedMigrations())).filter(
      (done) => !migrations.some(({ name }) => name === done),
    );
    if (unknown.length)
      throw new OperatorError(`A newer release wrote this data (${unknown.join(', ')}). Run that release.`);
    await new Umzug({ migrations, storage, logger: undefined }).up(only && { migrations: only });
    await withholdStatistics();
  });
}
