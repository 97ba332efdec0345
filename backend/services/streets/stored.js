// The street pack in the database, where backups find it. There is at most one, and it is kept compressed.
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { VERSION } from '#rules/streets/format.js';
import { loadStreets } from '#rules/streets/load.js';
import { prepared, query } from '#backend/database/queries.js';
import { batched } from '#backend/utils/batched.js';

/** A pack of another version is as good as none: the console then asks for the extract again. */
const USABLE = `FROM street_pack WHERE version = ${VERSION}`;

export async function aboutPack() {
  const [about] = await prepared(`SELECT etag, length(gzip) AS bytes, counts, imported_at ${USABLE}`, []);
  return about ?? null;
}

const sharedAbout = batched(async ([key]) => new Map([[key, await aboutPack()]]));

/** `{etag, bytes}` or null, in one read for all the refreshes that arrive together. */
export async function packForRefresh() {
  const about = await sharedAbout('pack');
  return about && { etag: about.etag, bytes: about.bytes };
}

let cached;

/** `{etag, gzip}`, or null. It is read once for each pack, however many phones ask at the same time. */
export async function currentPack() {
  const about = await aboutPack();
  if (!about) return null;
  if (cached?.etag !== about.etag) {
    const reading = query(`SELECT etag, gzip ${USABLE}`).then(([pack]) => pack);
    cached = { etag: about.etag, reading };
    reading.catch(() => (cached = undefined));
  }
  return cached.reading;
}

/** The streets, or null. They are unpacked for each use, since they are large and the server seldom wants them. */
export async function currentStreets() {
  const pack = await currentPack();
  return pack && loadStreets(await promisify(gunzip)(pack.gzip));
}

export async function replacePack({ etag, gzip, counts }) {
  await query('DELETE FROM street_pack');
  await query('INSERT INTO street_pack (etag, version, counts, gzip) VALUES ($1, $2, $3, $4)', [
    etag,
    VERSION,
    JSON.stringify(counts),
    Buffer.from(gzip.buffer, gzip.byteOffset, gzip.length),
  ]);
}
