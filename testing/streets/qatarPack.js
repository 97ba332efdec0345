import fs from 'node:fs/promises';
import path from 'node:path';
import { draftPack } from '#backend/services/streets/build.js';
import { readExtract } from '#backend/services/streets/extract.js';
import { hasPublicExtracts, QATAR } from './publicExtracts.js';

export const hasQatarPack = Boolean(process.env.STREET_PACK) || hasPublicExtracts;

/** The path of Qatar's pack: the one named in STREET_PACK, or else one built in `folder`, which takes a minute or two. */
export async function qatarPack(folder) {
  if (process.env.STREET_PACK) return process.env.STREET_PACK;
  const file = path.join(folder, 'qatar.pack');
  await fs.writeFile(file, draftPack(await readExtract(QATAR)).finish());
  return file;
}
