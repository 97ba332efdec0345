import { settings } from '../config/settings.js';
import { query } from '../database/connection.js';

export async function health() {
  await query('SELECT 1');
  return { status: 'ok' };
}

export const operator = () => ({ name: settings.operatorName });
