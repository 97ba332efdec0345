import { AsyncLocalStorage } from 'node:async_hooks';
import { QueryTypes, Sequelize } from 'sequelize';
import { sequelize } from './connection.js';

// Sequelize finds the caller's open transaction here, so no query has to be handed it. The embedded database has
// one connection, which a transaction holds: a query that did not join that transaction would wait for ever.
const context = new AsyncLocalStorage();
Sequelize.useCLS({
  run: (work) => context.run(new Map(), work),
  bind: (work) => work,
  get: (key) => context.getStore()?.get(key),
  set: (key, value) => context.getStore()?.set(key, value),
});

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
 * Like `query` but faster, for the few fixed statements that most requests run: PostgreSQL plans each once for a
 * connection. List the columns, since a prepared `SELECT *` fails once a migration has changed its table.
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
 * or the public collection's name) before it reads or changes any row, so that two such writes never deadlock.
 */
export const lockScope = (scope) => prepared('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [scope]);

export const inScope = (scope, work) =>
  inTransaction(async () => {
    await lockScope(scope);
    return work();
  });
