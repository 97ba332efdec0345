import { crc32, deflateRawSync } from 'node:zlib';

/** Little-endian fields, each given as `[bytes, value]`. */
function fields(...list) {
  return Buffer.concat(
    list.map(([size, value]) => {
      const field = Buffer.alloc(size);
      field.writeUIntLE(value, 0, size);
      return field;
    }),
  );
}

/** A zip of `{name: text or bytes}`, without the files that are null. `sizes` makes it misstate some unpacked sizes. */
export function zipOf(files, sizes = {}) {
  const [bodies, directory] = [[], []];
  let offset = 0;
  for (const [file, content] of Object.entries(files).filter(([, value]) => value !== null)) {
    const [name, bytes] = [Buffer.from(file), Buffer.from(content)];
    const packed = deflateRawSync(bytes);
    const facts = Buffer.concat([
      fields([2, 20], [2, 0x800], [2, 8], [4, 0], [4, crc32(bytes)]),
      fields([4, packed.length], [4, sizes[file] ?? bytes.length], [2, name.length], [2, 0]),
    ]);
    bodies.push(Buffer.concat([fields([4, 0x04034b50]), facts, name, packed]));
    directory.push(Buffer.concat([fields([4, 0x02014b50], [2, 20]), facts, fields([6, 0], [4, 0], [4, offset]), name]));
    offset += bodies.at(-1).length;
  }
  const [count, listing] = [directory.length, Buffer.concat(directory)];
  const end = fields([4, 0x06054b50], [4, 0], [2, count], [2, count], [4, listing.length], [4, offset], [2, 0]);
  return Buffer.concat([...bodies, listing, end]);
}
