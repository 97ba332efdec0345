// Writes a made-up extract as an .osm.pbf file: a header, then a block each of nodes, ways and relations.
import { deflateSync } from 'node:zlib';

const varint = (number) => (number < 128 ? [number] : [(number % 128) + 128, ...varint(Math.floor(number / 128))]);
const zigzag = (number) => (number < 0 ? -2 * number - 1 : 2 * number);
const steps = (numbers) => numbers.map((number, at) => zigzag(number - (numbers[at - 1] ?? 0)));
const whole = (field, number) => [field << 3, ...varint(number)];
const sized = (field, bytes) => [(field << 3) | 2, ...varint(bytes.length), ...bytes];
const packed = (field, numbers) => (numbers.length ? sized(field, numbers.flatMap(varint)) : []);

function blob(type, content) {
  const data = [...whole(2, content.length), ...sized(3, deflateSync(Buffer.from(content)))];
  const head = [...sized(1, Buffer.from(type)), ...whole(3, data.length)];
  return Buffer.from([0, 0, 0, head.length, ...head, ...data]);
}

function block(field, elements, encode) {
  const texts = [''];
  const textOf = (text) => (texts.includes(text) ? texts.indexOf(text) : texts.push(text) - 1);
  const tagged = (tags = {}) => [
    ...packed(2, Object.keys(tags).map(textOf)),
    ...packed(3, Object.values(tags).map(textOf)),
  ];
  const group = elements.flatMap((element) => sized(field, [...encode(element, textOf), ...tagged(element.tags)]));
  const table = texts.flatMap((text) => sized(1, Buffer.from(text)));
  return blob('OSMData', [...sized(1, table), ...sized(2, group)]);
}

/** The file's blocks, from what `createExtract` gives. */
export function pbfBlocks({ extract, places }) {
  const tags = new Map(extract.nodes.map((node) => [node.id, node.tags]));
  const nodes = places.map((place, id) => ({ id, ...place, tags: tags.get(id) })).slice(1);
  const degrees = (field, value) => whole(field, zigzag(Math.round(value * 1e7)));
  return [
    blob('OSMHeader', sized(4, Buffer.from('OsmSchema-V0.6'))),
    block(1, nodes, ({ id, lat, lng }) => [...whole(1, zigzag(id)), ...degrees(8, lat), ...degrees(9, lng)]),
    block(3, extract.ways, ({ id, refs }) => [...whole(1, id), ...packed(8, steps(refs))]),
    block(4, extract.relations, ({ id, members }, textOf) => [
      ...whole(1, id),
      ...packed(
        8,
        members.map(({ role }) => textOf(role)),
      ),
      ...packed(9, steps(members.map(({ ref }) => ref))),
      ...packed(
        10,
        members.map(({ type }) => ['node', 'way'].indexOf(type)),
      ),
    ]),
  ];
}

export const asPbf = (made) => Buffer.concat(pbfBlocks(made));
