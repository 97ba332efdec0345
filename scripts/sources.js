import fs from 'node:fs/promises';
import path from 'node:path';
import { fromRoot } from './run.js';

const NOT_SOURCE = /(^|[\\/])(dist|node_modules|tests|\.expo|generated)([\\/]|$)|\.test\.js$/;

/** The files that the app is built from. */
export async function appSources() {
  const found = [];
  for (const folder of ['mobile', 'rules']) {
    for (const entry of await fs.readdir(fromRoot(folder), { recursive: true, withFileTypes: true })) {
      const file = path.join(entry.parentPath, entry.name);
      if (entry.isFile() && !NOT_SOURCE.test(path.relative(fromRoot(folder), file))) found.push(file);
    }
  }
  return found.sort();
}
