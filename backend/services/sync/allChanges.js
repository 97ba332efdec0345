import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { PUBLIC_COLLECTIONS } from '#rules/sync/collections.js';
import { ownChangesSince } from './changes.js';
import { publicAnswer, sharedNewestTick } from './publicAnswers.js';

const gunzip = promisify(zlib.gunzip);
const BRIEF_BYTES = 16_000;

const isPublic = (collection) => PUBLIC_COLLECTIONS.includes(collection);
const saysNothing = ({ items, deleted, more, reset }) => !items.length && !deleted.length && !more && !reset;

async function publicPage(collection, since, brief) {
  const { gzipped } = await publicAnswer(collection, since);
  if (brief && gzipped.length > BRIEF_BYTES) return { items: [], deleted: [], cursor: since, more: true };
  return JSON.parse(await gunzip(gzipped));
}

/**
 * `sections` has a page for each collection that changed after its cursor. `cursors` has those that moved on with no
 * change of their own, since a visitor's collections share one count. With `brief`, a large public page is left for
 * `GET /sync/{section}`, which sends it as it is kept, compressed.
 */
export async function allChanges(user, { cursors, brief }) {
  const answer = { sections: {}, cursors: {} };
  async function read([collection, since]) {
    if (since === (await sharedNewestTick(isPublic(collection) ? collection : user.id))) return;
    const page = await (isPublic(collection)
      ? publicPage(collection, since, brief)
      : ownChangesSince(collection, user.id, since));
    if (since && saysNothing(page)) answer.cursors[collection] = page.cursor;
    else answer.sections[collection] = page;
  }
  await Promise.all(Object.entries(cursors).map(read));
  return answer;
}
