import { Umzug } from 'umzug';
import { OperatorError } from '../utils/errors.js';
import { loadModules } from '../utils/loadModules.js';
import { inScope, query, sequelize } from './connection.js';

const storage = {
  executed: async () => (await query('SELECT name FROM migrations')).map(({ name }) => name),
  logMigration: ({ name }) => query('INSERT INTO migrations (name) VALUES ($1)', [name]),
  unlogMigration: ({ name }) => query('DELETE FROM migrations WHERE name = $1', [name]),
};

/** Applies what is pending in one transaction, under a lock, so that servers that start together migrate once. */
export async function migrate() {
  const migrations = (await loadModules('migrations', '.migration.js')).map(({ name, exports }) => ({
    name,
    // With a bind list Sequelize would rewrite the `$$` of function bodies.
    up: () => sequelize.query(exports.sql),
  }));
  await inScope('migrations', async () => {
    await query('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
    const unknown = (await storage.executed()).filter((done) => !migrations.some(({ name }) => name === done));
    if (unknown.length)
      throw new OperatorError(`A newer release wrote this database (${unknown.join(', ')}). Run that release.`);
    await new Umzug({ migrations, storage, logger: undefined }).up();
  });
}
