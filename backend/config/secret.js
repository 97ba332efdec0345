import { createHmac, createSecretKey, randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { settings } from './settings.js';

let key;

async function generatedSecret() {
  const file = path.join(settings.dataDir, 'signing-secret');
  const draft = `${file}.${process.pid}`;
  // A hard link fails where the name is taken, so processes that start together agree on one whole file.
  await fs.writeFile(draft, randomBytes(48).toString('base64url'), { mode: 0o600, flush: true });
  await fs.link(draft, file).catch((error) => {
    if (error.code !== 'EEXIST') throw error;
  });
  await fs.rm(draft);
  return fs.readFile(file, 'utf8');
}

export async function loadSecret() {
  key = createSecretKey(settings.jwtSecret ?? (await generatedSecret()), 'utf8');
}

export const signingKey = () => key;

/** A hash that cannot be reversed by guessing, even by someone who has a copy of the database. */
export const keyedHash = (text) => createHmac('sha256', key).update(text).digest('base64url');
