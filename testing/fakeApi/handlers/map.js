import { Refusal } from '../state.js';

/** Answers are copied as JSON, so the bytes are a plain list. */
export function setMap(state, bytes) {
  const etag = `"${bytes.reduce((sum, byte) => (sum * 31 + byte) % 2 ** 31, 0)}"`;
  state.map = { etag, bytes: Array.from(bytes), imported_at: new Date().toISOString() };
}

export default {
  'guest GET /map/about': ({ state: { map } }) => ({
    pack: map ? { etag: map.etag, bytes: map.bytes.length, imported_at: map.imported_at, counts: {} } : null,
  }),
  'guest GET /map'({ state: { map } }) {
    if (!map) throw new Refusal(404, 'not_found');
    return { type: 'application/octet-stream', bytes: map.bytes };
  },
};
