import fs from 'node:fs';
import path from 'node:path';

const LOG_FILE = /^[\dA-F]{24}$/;
const TABLE_FILE = /^(\d+)(_[a-z]+)?(\.\d+)?$/;
const TEMPORARY = 'base/pgsql_tmp';

/**
 * The files of an idle cluster that hold data which it will never read: old log files set aside for reuse, and the
 * tables and sorts of a transaction that was killed. `inUse` has the number of every relation's file.
 */
export function leftoverFiles(cluster, { database, inUse, logFile }) {
  const filesIn = (folder, isLeft) =>
    fs.existsSync(path.join(cluster, folder))
      ? fs
          .readdirSync(path.join(cluster, folder), { withFileTypes: true })
          .filter((entry) => entry.isFile() && isLeft(entry.name))
          .map(({ name }) => `${folder}/${name}`)
      : [];
  return [
    ...filesIn('pg_wal', (name) => LOG_FILE.test(name) && name > logFile),
    ...filesIn(`base/${database}`, (name) => TABLE_FILE.test(name) && !inUse.includes(TABLE_FILE.exec(name)[1])),
    ...filesIn(TEMPORARY, () => true),
  ];
}
