import { PAGE_SIZES, PUBLIC_COLLECTIONS } from '#rules/sync/collections.js';
import { OWN_COLLECTIONS } from '#rules/sync/records.js';
import { copiesOf, presented, Refusal, rowOf } from '../state.js';
import { presentUser } from './auth.js';

const page =
  (collection) =>
  ({ state, user, query }) => {
    const ticks = state.ticks[user?.id ?? collection] ?? [];
    const since = Number(query.since || 0);
    const reset = since !== 0 && !ticks.includes(since);
    const after = (table, deleted) =>
      Object.values(table[collection] ?? {})
        .filter(({ row, tick }) => (reset || tick > since) && row.user_id === user?.id)
        .map((change) => ({ ...change, gone: deleted || change.row.released === false }));
    const copies = Object.entries(user ? copiesOf(state, collection, user.id) : {})
      .filter(([, { tick }]) => reset || tick > since)
      .map(([id, copy]) => ({ ...copy, row: rowOf(state, collection, id) ?? { id } }));
    const changes = [...after(state.rows), ...copies, ...after(state.deletions, true)].sort((a, b) => a.tick - b.tick);
    const shown = changes.slice(0, PAGE_SIZES[collection] ?? PAGE_SIZES.usual);
    const more = shown.length < changes.length;
    return {
      items: shown.filter(({ gone }) => !gone).map(({ row }) => presented(state, collection, user, row)),
      deleted: user || (query.since && !reset) ? shown.filter(({ gone }) => gone).map(({ row }) => row.id) : [],
      cursor: String(more ? shown.at(-1).tick : (ticks.at(-1) ?? 0)),
      more,
      ...(reset && { reset }),
    };
  };

function everything({ state, user, body }) {
  const answer = { sections: {}, cursors: {}, user: user && presentUser(user) };
  if (body.map) answer.map = state.map ? { etag: state.map.etag, bytes: state.map.bytes.length } : null;
  for (const [collection, since] of Object.entries(body.cursors)) {
    const isOwn = OWN_COLLECTIONS.includes(collection);
    if (isOwn && !user) throw new Refusal(401, 'sign_in_needed');
    const found = page(collection)({ state, user: isOwn ? user : undefined, query: { since } });
    if (!since || found.items.length || found.deleted.length || found.reset) answer.sections[collection] = found;
    else if (found.cursor !== since) answer.cursors[collection] = found.cursor;
  }
  return answer;
}

export default Object.fromEntries([
  ['either POST /sync', everything],
  ...PUBLIC_COLLECTIONS.map((collection) => [`guest GET /sync/${collection}`, page(collection)]),
  ...OWN_COLLECTIONS.map((collection) => [`visitor GET /sync/${collection}`, page(collection)]),
]);
