import fs from 'node:fs';
import path from 'node:path';
import pLimit from 'p-limit';
import pg from 'pg';
import { Sequelize } from 'sequelize';
import { OperatorError } from '../utils/errors.js';
import { copyCluster } from './copyCluster.js';
import { leftoverFiles } from './leftovers.js';

export let sequelize;
/** The embedded database while it is open, or else undefined. */
export let embedded;

const clusterFolder = (dataDir) => path.join(dataDir, 'postgres');

/**
 * Sequelize listens for a connection's errors only once it is open. PostgreSQL can end it in the same breath as it
 * opens it, and an error with no listener ends the process. The next query on it fails, which is report enough.
 */
class QuietClient extends pg.Client {
  constructor(options) {
    super(options);
    this.on('error', () => {});
  }
}

/** False where `openDatabase` would make a new embedded one. */
export const databaseExists = ({ databaseUrl, dataDir }) =>
  Boolean(databaseUrl) || fs.existsSync(clusterFolder(dataDir));

export async function openDatabase({ databaseUrl, dataDir }) {
  const shared = { dialect: 'postgres', logging: false };
  if (databaseUrl) {
    const dialectOptions = { connectionTimeoutMillis: 5000 };
    sequelize = new Sequelize(databaseUrl, {
      ...shared,
      dialectModule: { ...pg, Client: QuietClient },
      dialectOptions,
      pool: { max: 10, acquire: 10_000 },
    });
    await sequelize.authenticate().catch((error) => {
      throw new OperatorError(`The database in DATABASE_URL does not answer: ${error.message}`);
    });
  } else {
    embedded = await (await import('./embedded.js')).openEmbedded(clusterFolder(dataDir));
    sequelize = new Sequelize({ ...shared, ...embedded.options });
  }
}

const filesTurn = pLimit(1);

const currentLogFile = async () =>
  (await sequelize.query('SELECT pg_walfile_name(pg_current_wal_insert_lsn()) AS name', { plain: true })).name;

/** Copies the open embedded database into another data folder, while requests go on. */
export const copyEmbedded = (dataDir) =>
  filesTurn(() => copyCluster(embedded.folder, clusterFolder(dataDir), currentLogFile));

/** The only way to checkpoint the embedded database, since a copy under way needs the log. Call it outside any transaction. */
export const checkpointEmbedded = () => filesTurn(() => sequelize.query('CHECKPOINT'));

const FILES_IN_USE = `SELECT oid::text AS database, pg_walfile_name(pg_current_wal_insert_lsn()) AS "logFile",
  ARRAY(SELECT pg_relation_filenode(oid)::text FROM pg_class) AS "inUse" FROM pg_database WHERE datname = current_database()`;

/** Drops the embedded database's log so far, and every file that it no longer uses. Call it outside any transaction. */
export const discardEmbeddedLeftovers = () =>
  filesTurn(async () => {
    await sequelize.query('SELECT pg_switch_wal()');
    await sequelize.query('CHECKPOINT');
    // A transaction holds the one connection, so that no file comes into use meanwhile.
    await sequelize.transaction(async (transaction) => {
      const files = await sequelize.query(FILES_IN_USE, { plain: true, transaction });
      for (const file of leftoverFiles(embedded.folder, files)) embedded.removeFile(file);
    });
  });

export async function closeDatabase() {
  await sequelize?.close();
  await filesTurn(() => embedded?.close());
  sequelize = embedded = undefined;
}
