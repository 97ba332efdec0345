import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { ownChangesSince } from '../services/sync/changes.js';
import { publicAnswer } from '../services/sync/publicAnswers.js';

const gunzip = promisify(zlib.gunzip);

export const ownPage =
  (collection) =>
  ({ user, query }) =>
    ownChangesSince(collection, user.id, query.since);

export const publicPage =
  (collection) =>
  async ({ query }, response) => {
    const { gzipped, etag } = await publicAnswer(collection, query.since);
    response.set({ ETag: etag, 'Cache-Control': 'public, no-cache' }).vary('Accept-Encoding').type('json');
    if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipped);
    else response.send(await gunzip(gzipped));
  };
