// Reads an OpenStreetMap extract in its PBF form.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { finished } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { MAP_NODES } from '#rules/content/imports.js';
import { firstWhere } from '#rules/transit/numbers.js';
import { FileRefused, gatherProblems, overLimit } from '#backend/utils/fileProblems.js';

/** The console has the same in both languages, under the same codes. */
const PROBLEMS = {
  not_pbf: 'This is not an OpenStreetMap extract in PBF form. Its name should end in .osm.pbf.',
  cut_off: 'The extract is cut off or damaged. Download it again.',
  no_roads: 'The extract has no roads.',
};
export const refuse = (code) => gatherProblems(PROBLEMS).fail(code);

/** Nodes with no tags exist only to be in ways. Where this share are in none, the file ended among its ways. */
const MOST_STRAY = 0.05;
const NO_TAGS = Object.freeze({});

/** Node positions by id. There are millions, so they are kept as numbers and not as objects. */
function createPositions() {
  const [ids, lats, lngs] = [[], [], []];
  let order = [];
  function indexOf(id) {
    if (order.length !== ids.length) order = Uint32Array.from(ids.keys()).sort((a, b) => ids[a] - ids[b]);
    const at = order[firstWhere(order.length, (index) => ids[order[index]] >= id)];
    return ids[at] === id ? at : -1;
  }
  return {
    add({ id, lat, lon }) {
      if (ids.push(id) > MAP_NODES) throw overLimit(`${MAP_NODES} nodes`);
      lats.push(lat);
      lngs.push(lon);
    },
    locate(id) {
      const at = indexOf(id);
      return at < 0 ? null : { lat: lats[at], lng: lngs[at] };
    },
    strayShare({ nodes, ways }) {
      const used = new Uint8Array(ids.length);
      for (const { id } of nodes) used[indexOf(id)] = 1;
      for (const { refs } of ways) for (const ref of refs) used[indexOf(ref)] = 1;
      return 1 - used.reduce((sum, one) => sum + one, 0) / (ids.length || 1);
    },
  };
}

/** Calls `take` with each element. The parser throws as it is written to, so a pipe would lose its errors. */
async function eachElement(path, take, onChunk) {
  const parser = new OSMTransform(undefined, { highWaterMark: 2 ** 24 });
  let first = true;
  for await (const chunk of fs.createReadStream(path)) {
    if (first && !chunk.subarray(0, 32).includes('OSMHeader')) break;
    first = false;
    onChunk(chunk);
    parser.write(chunk);
    for (let batch = parser.read(); batch; batch = parser.read()) batch.forEach(take);
    await nextTurn();
  }
  if (first) refuse('not_pbf');
  await finished(parser.end().on('data', (batch) => batch.forEach(take)));
}

/** `{nodes, ways, relations, locate, hash}`, as `draftPack` takes it. `nodes` are those with tags. Throws FileRefused. */
export async function readExtract(path, onShare = () => {}) {
  const { size } = await fs.promises.stat(path);
  const positions = createPositions();
  const [nodes, ways, relations] = [[], [], []];
  const hash = createHash('sha256');
  let done = 0;
  function take(element) {
    const { type, id, tags = NO_TAGS, refs, members } = element;
    if (type === 'node') positions.add(element);
    if (type === 'node' && element.tags) nodes.push({ id, tags });
    else if (type === 'way') ways.push({ id, tags, refs });
    else if (type === 'relation') relations.push({ id, tags, members });
  }
  await eachElement(path, take, (chunk) => {
    hash.update(chunk);
    onShare((done += chunk.length) / size);
  }).catch((error) => {
    if (error instanceof FileRefused || error.syscall) throw error;
    refuse('cut_off');
  });
  if (nodes.length + ways.length > 0 && positions.strayShare({ nodes, ways }) > MOST_STRAY) refuse('cut_off');
  return { nodes, ways, relations, locate: positions.locate, hash: hash.digest('base64url') };
}
