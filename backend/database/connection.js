import { AsyncLocalStorage } from 'node:async_hooks';
import pg from 'pg';
import { Model, QueryTypes, Sequelize } from 'sequelize';
import { OperatorError } from '../utils/errors.js';

// Each query joins the transaction that its caller is in. On the embedded database's one connection,
// a query outside it would wait for ever.
const context = new AsyncLocalStorage();
Sequelize.useCLS({
  run: (work) => context.run(new Map(), work),
  bind: (work) => work,
  get: (key) => context.getStore()?.get(key),
  set: (key, value) => context.getStore()?.set(key, value),
});

export let sequelize;
/** The embedded database while it is open, or else undefined. */
export let embedded;

const definitions = [];

/** A model on a table that a migration made. Columns that the model does not name never reach JSON. */
export function defineModel(tableName, attributes) {
  const model = class extends Model {};
  const define = () => {
    model.init(attributes, { sequelize, tableName, modelName: tableName, timestamps: false });
    // Triggers fill `version` and `updated_at`.
    model.beforeUpdate((_, options) => {
      options.returning = true;
    });
  };
  definitions.push(define);
  if (sequelize) define();
  return model;
}

export const columnsOf = (model, prefix = '') => Object.keys(model.getAttributes()).map((name) => `${prefix}"${name}"`);

export async function openDatabase({ databaseUrl, dataDir }) {
  const shared = { dialect: 'postgres', logging: false };
  if (databaseUrl) {
    const dialectOptions = { connectionTimeoutMillis: 5000 };
    sequelize = new Sequelize(databaseUrl, {
      ...shared,
      dialectModule: pg,
      dialectOptions,
      pool: { max: 10, acquire: 10_000 },
    });
    await sequelize.authenticate().catch((error) => {
      throw new OperatorError(`The database in DATABASE_URL does not answer: ${error.message}`);
    });
  } else {
    embedded = await (await import('./embedded.js')).openEmbedded(dataDir);
    sequelize = new Sequelize({ ...shared, ...embedded.options });
  }
  definitions.forEach((define) => define());
}

export async function closeDatabase() {
  await sequelize?.close();
  await embedded?.close();
  sequelize = embedded = undefined;
}

const openTransaction = () => context.getStore()?.get('transaction');

/** Runs `work` in a transaction, joining one that is already open. */
export const inTransaction = (work) => (openTransaction() ? work() : sequelize.transaction(() => work()));

/** Calls `work`, unawaited, once the open transaction has committed; at once where there is none. */
export function afterCommit(work) {
  const detached = () => void context.exit(() => setImmediate(work));
  if (openTransaction()) openTransaction().afterCommit(detached);
  else detached();
}

/** The rows of a statement whose values are `$1`, `$2`, … */
export const query = (sql, values) => sequelize.query(sql, { bind: values, type: QueryTypes.SELECT });

const statementNames = new Map();

/**
 * As `query`, for the few fixed statements that most requests run. Each is planned once for a connection, and goes
 * straight to the driver. It must name its columns, since a migration would invalidate a prepared `*`.
 */
export async function prepared(text, values) {
  if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
  const joined = openTransaction()?.connection;
  const connection = joined ?? (await sequelize.connectionManager.getConnection({}));
  try {
    return (await connection.query({ name: statementNames.get(text), text, values })).rows;
  } finally {
    if (!joined) sequelize.connectionManager.releaseConnection(connection);
  }
}

/**
 * Holds a named lock until the transaction ends. A write to a synced table takes its scope's lock (the owner's id,
 * or the public section's name) before it reads or changes any row, so that two such writes never deadlock.
 */
export const lockScope = (scope) => prepared('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [scope]);

export const inScope = (scope, work) =>
  inTransaction(async () => {
    await lockScope(scope);
    return work();
  });
