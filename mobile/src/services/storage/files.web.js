import { del, delMany, get, keys, set } from 'idb-keyval';

const read = async (name) => (await get(name)) ?? null;

export const files = {
  has: async (name) => (await keys()).includes(name),
  getItem: read,
  getBytes: read,
  readPicked: async ({ part }) => new Uint8Array(await part.arrayBuffer()),
  asPart: async (name, type) => new Blob([await read(name)], { type }),
  setItem: (name, content) => set(name, content),
  removeItem: (name) => del(name),
  removeFolder: async (name) => delMany((await keys()).filter((key) => key.startsWith(`${name}/`))),
};
