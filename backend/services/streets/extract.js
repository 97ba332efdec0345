// Reads an OpenStreetMap extract in its PBF form.
import fs from 'node:fs';
import { OSMTransform } from 'osm-pbf-parser-node';
import { firstWhere } from '#rules/transit/numbers.js';

/** Node positions by id. There are millions, so they are kept as numbers and not as objects. */
function createPositions() {
  const [ids, lats, lngs] = [[], [], []];
  let order = null;
  return {
    add({ id, lat, lon }) {
      ids.push(id);
      lats.push(lat);
      lngs.push(lon);
    },
    locate(id) {
      order ??= Uint32Array.from(ids.keys()).sort((a, b) => ids[a] - ids[b]);
      const at = order[firstWhere(order.length, (index) => ids[order[index]] >= id)];
      return ids[at] === id ? { lat: lats[at], lng: lngs[at] } : null;
    },
  };
}

export async function readExtract(path) {
  const positions = createPositions();
  const extract = { nodes: [], ways: [], relations: [], locate: positions.locate };
  for await (const batch of fs.createReadStream(path).pipe(new OSMTransform()))
    for (const element of batch) {
      if (element.type === 'node') positions.add(element);
      if (element.type && (element.tags || element.type === 'way'))
        extract[`${element.type}s`].push({ tags: {}, ...element });
    }
  return extract;
}
