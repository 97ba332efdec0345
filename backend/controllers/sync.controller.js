import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { OWN_COLLECTIONS } from '#rules/sync/records.js';
import { presentUser } from '../models/user.model.js';
import { signInNeeded } from '../services/session.service.js';
import { packForRefresh } from '../services/streets/stored.js';
import { allChanges } from '../services/sync/allChanges.js';
import { ownChangesSince } from '../services/sync/changes.js';
import { publicAnswer } from '../services/sync/publicAnswers.js';

const gunzip = promisify(zlib.gunzip);

export async function everything({ user, body }) {
  if (!user && OWN_COLLECTIONS.some((name) => name in body.cursors)) throw signInNeeded();
  const [changes, map] = await Promise.all([allChanges(user, body), body.map ? packForRefresh() : undefined]);
  return { ...changes, map, user: user && presentUser(user) };
}

export const ownPage =
  (collection) =>
  ({ user, query }) =>
    ownChangesSince(collection, user.id, query.since);

export const publicPage =
  (collection) =>
  async ({ query }, response) => {
    const { gzipped, etag, brotli } = await publicAnswer(collection, query.since);
    response.set({ ETag: etag, 'Cache-Control': 'public, no-cache' }).vary('Accept-Encoding').type('json');
    if (response.req.acceptsEncodings('br')) response.set('Content-Encoding', 'br').send(await brotli());
    else if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipped);
    else response.send(await gunzip(gzipped));
  };
