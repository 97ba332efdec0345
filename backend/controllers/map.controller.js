import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { aboutPack, currentPack } from '../services/streets/stored.js';
import { notFound } from '../utils/errors.js';

export const about = async () => ({ pack: await aboutPack() });

export async function pack(_input, response) {
  const current = await currentPack();
  if (!current) throw notFound('street pack');
  response.set({ ETag: current.etag, 'Cache-Control': 'no-cache' }).vary('Accept-Encoding');
  if (response.req.fresh) return void response.status(304).end();
  response.type('application/octet-stream');
  if (response.req.acceptsEncodings('gzip'))
    return void response.set({ 'Content-Encoding': 'gzip', 'Content-Length': current.gzip.length }).end(current.gzip);
  // All that can fail here is a caller who has hung up.
  await pipeline(Readable.from([current.gzip]), createGunzip(), response).catch(() => {});
}
