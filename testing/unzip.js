import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import yauzl from 'yauzl';

/** A zip's `{name: Buffer}`, in its order. A folder's name ends in a slash. */
export async function unzip(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(Buffer.from(bytes));
  const entries = [];
  await new Promise((resolve, reject) =>
    zip
      .on('entry', (entry) => entries.push(entry))
      .on('end', resolve)
      .on('error', reject),
  );
  const files = {};
  for (const entry of entries)
    files[entry.fileName] = await buffer(await promisify(zip.openReadStream).call(zip, entry));
  return files;
}
