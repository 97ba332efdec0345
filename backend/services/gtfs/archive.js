import path from 'node:path';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import { FEED_MEGABYTES } from '#rules/transit/schemas.js';
import { overLimit } from '#backend/utils/fileProblems.js';
import { readCsv } from '#backend/utils/readCsv.js';
import { Row } from './row.js';

const MOST_FILES = 1000;

export function listEntries(zip) {
  return new Promise((resolve, reject) => {
    const entries = [];
    zip.on('entry', (entry) => {
      entries.push(entry);
      zip.readEntry();
    });
    zip.on('end', () => resolve(entries)).on('error', reject);
    zip.readEntry();
  });
}

/** The files beside stop_times.txt, by their names in lower case, so that a feed may sit inside a folder. */
function filesOfFeed(entries, problems) {
  const nameOf = ({ fileName }) => path.posix.basename(fileName).toLowerCase();
  const folderOf = ({ fileName }) => path.posix.dirname(fileName);
  const [marker, another] = entries.filter((entry) => nameOf(entry) === 'stop_times.txt');
  if (!marker) problems.fail('missing_file', { file: 'stop_times.txt' });
  if (another) problems.fail('several_feeds');
  return new Map(
    entries.filter((entry) => folderOf(entry) === folderOf(marker)).map((entry) => [nameOf(entry), entry]),
  );
}

/** A zip's tables. Sizes are checked before anything is unpacked, and yauzl refuses a file that outgrows its own. */
async function openTables(zip, problems, onShare) {
  if (zip.entryCount > MOST_FILES) throw overLimit(`${MOST_FILES} files`);
  const entries = await listEntries(zip).catch(() => problems.fail('not_a_zip'));
  const unpacked = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (unpacked > FEED_MEGABYTES * 2 ** 20) throw overLimit(`${FEED_MEGABYTES} MB unpacked`);

  const files = filesOfFeed(entries, problems);
  const toRead = unpacked - (files.get('shapes.txt')?.uncompressedSize ?? 0);
  let read = 0;

  async function* textOf(name) {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    const entry = files.get(name);
    try {
      let checksum = 0;
      for await (const bytes of await promisify(zip.openReadStream).call(zip, entry)) {
        checksum = crc32(bytes, checksum);
        onShare((read += bytes.length) / toRead);
        yield decoder.decode(bytes, { stream: true });
      }
      if (checksum !== entry.crc32) throw new Error('The checksum is wrong.');
      yield decoder.decode();
    } catch (error) {
      problems.fail(error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA' ? 'not_utf8' : 'not_a_zip', { file: name });
    }
  }

  return {
    has: (name) => files.has(name),
    /** Calls `onRow(row)` for each row of a file, whose header must have `columns`. An absent file has none. */
    async eachRow(name, columns, onRow) {
      if (!files.has(name)) return;
      await readCsv(textOf(name), { file: name, columns, problems }, (names) => {
        const row = new Row(name, new Map(names.map((column, at) => [column, at])), problems);
        return (cells, number) => onRow(Object.assign(row, { cells, number }));
      });
    },
  };
}

/** Runs `work(archive)` on the zip at `file`, and closes it. `onShare` hears what share of it has been read. */
export async function withArchive(file, problems, onShare, work) {
  const zip = await promisify(yauzl.open)(file, { lazyEntries: true, autoClose: false }).catch(() =>
    problems.fail('not_a_zip'),
  );
  try {
    return await work(await openTables(zip, problems, onShare));
  } finally {
    zip.close();
  }
}
