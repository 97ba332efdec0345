// The reader of an OpenStreetMap extract, which gives both places and the street pack.
import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { VERSION } from '#rules/streets/format.js';
import { withAddress } from '../streets/addresses.js';
import { draftPack } from '../streets/build.js';
import { readExtract, refuse } from '../streets/extract.js';
import { osmChanges } from './osmChanges.js';
import { subcategoryOf } from './osmKinds.js';
import { stagedRecords } from './recordChanges.js';

const SHARES = { reading: [0, 10], drawing: [10, 20], routing: [20, 90] };

/** The elements that may be places, as Overpass gives them. */
function placeElements({ nodes, ways, relations, locate }) {
  const refsByWay = new Map(ways.map(({ id, refs }) => [id, refs]));
  const refsOf = ({ id, refs, members }) =>
    refs ??
    members?.flatMap(({ type, ref }) => (type === 'way' ? (refsByWay.get(ref) ?? []) : type === 'node' ? ref : [])) ?? [
      id,
    ];
  function boundsOf(element) {
    const points = refsOf(element).map(locate).filter(Boolean);
    const end = (pick, key) => points.reduce((most, point) => pick(most, point[key]), points[0]?.[key]);
    return {
      minlat: end(Math.min, 'lat'),
      maxlat: end(Math.max, 'lat'),
      minlon: end(Math.min, 'lng'),
      maxlon: end(Math.max, 'lng'),
    };
  }
  return Object.entries({ node: nodes, way: ways, relation: relations }).flatMap(([type, elements]) =>
    elements
      .filter(({ tags }) => subcategoryOf(tags))
      .map((element) => ({ type, id: element.id, tags: element.tags, bounds: boundsOf(element) })),
  );
}

function placeChanges(elements, streets) {
  return (_bytes, context) => {
    const { entries, links } = elements.length ? osmChanges(JSON.stringify({ elements }), context) : { entries: [] };
    const mapped = new Set(entries.map(({ held }) => held));
    const others = context.held.filter((held) => !mapped.has(held)).map((held) => ({ held, record: held }));
    const addressed = (entry) => ({ ...entry, record: withAddress(entry.record, streets) });
    const filled = others.map(addressed).filter(({ held, record }) => record !== held);
    return { format: 'pbf', entries: [...entries.map(addressed), ...filled], links };
  };
}

/** Kept apart, so that the extract's memory is free again before the routes are worked out. */
async function draftFrom(path, tell) {
  const extract = await readExtract(path, tell('reading'));
  tell('drawing')(0);
  return { hash: extract.hash, elements: placeElements(extract), draft: draftPack(extract) ?? refuse('no_roads') };
}

export async function readChanges({ path, dryRun, heldTag, ...task }, onProgress) {
  const tell = (stage) => (share) => {
    const [from, to] = SHARES[stage];
    onProgress(stage, Math.floor(from + share * (to - from)));
  };
  const { hash, elements, draft } = await draftFrom(path, tell);
  const find = placeChanges(elements, draft.streets);
  const { report, pages } = await stagedRecords({ ...task, collection: 'places' }, find);

  // Weak, since the pack is sent both compressed and plain.
  const etag = `W/"${VERSION}-${hash}"`;
  const unchanged = etag === heldTag;
  const digest = createHash('sha256').update(`${etag} ${report.digest}`).digest('base64url');
  const { counts } = draft;
  const pack = !dryRun && !unchanged && { etag, counts, gzip: gzipSync(draft.finish(tell('routing')), { level: 9 }) };
  return { report: { ...report, digest, streets: { ...counts, unchanged } }, pages, pack };
}
