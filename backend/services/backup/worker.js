// Opens a copy of the embedded database in a thread of its own, and writes the backup from it.
import { workerData } from 'node:worker_threads';
import { closeDatabase, openDatabase } from '#backend/database/connection.js';
import { dumpTables } from './dump.js';

const { dataDir, file, key } = workerData;
await openDatabase({ dataDir });
await dumpTables(file, key).finally(closeDatabase);
