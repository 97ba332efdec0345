// Public pages are the same for everyone, so they are kept compressed. Each is filed under its collection's
// newest tick, which is read for every request: an edit made through any process shows at once.
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { batched } from '#backend/utils/batched.js';
import { changesSince, newestTicks } from './changes.js';

const [gzip, gunzip, brotliCompress] = [zlib.gzip, zlib.gunzip, zlib.brotliCompress].map(promisify);
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

const answers = new LRUCache({
  maxSize: 128 * 2 ** 20,
  sizeCalculation: (answer) => 2 * answer.gzipped.length + 1024,
  ignoreFetchAbort: true,
  async fetchMethod(_key, _stale, { context }) {
    const gzipped = await gzip(JSON.stringify(await changesSince(context)));
    const etag = `W/"${createHash('sha1').update(gzipped).digest('base64url')}"`;
    let smaller;
    return { gzipped, etag, brotli: () => (smaller ??= gunzip(gzipped).then((text) => brotliCompress(text, BROTLI))) };
  },
});

/** `newestTick`, in one read for all the requests that arrive together. */
export const sharedNewestTick = batched(newestTicks);

/** `{gzipped, etag, brotli()}` of the page after `since`. Its Brotli copy is made for the first who takes one. */
export async function publicAnswer(collection, since) {
  const upTo = await sharedNewestTick(collection);
  return answers.fetch(`${collection} ${upTo} ${since ?? ''}`, { context: { collection, since, upTo } });
}
