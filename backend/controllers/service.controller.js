import { setTimeout as sleep } from 'node:timers/promises';
import { settings } from '../config/settings.js';
import { query } from '../database/queries.js';
import { unavailable } from '../utils/errors.js';

const PATIENCE_MS = 3000;

/** A database that hangs, or that takes no writes, is not healthy. */
export async function health() {
  const writable = query('SELECT NOT pg_is_in_recovery() AS ok').then(
    ([{ ok }]) => ok,
    () => false,
  );
  if (!(await Promise.race([writable, sleep(PATIENCE_MS, false, { ref: false })]))) throw unavailable();
  return { status: 'ok' };
}

export const operator = () => ({ name: settings.operatorName });
