// A backup's file is gzipped lines. With a key, that is encrypted whole as an age file whose passphrase is the key.
import fs from 'node:fs';
import { compose, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { OperatorError } from '#backend/utils/errors.js';
import { writeSteadily } from '#backend/utils/writeSteadily.js';

const AGE_SIGNATURE = 'age-encryption.org/';
// age's default suits a short passphrase, and takes 256 MB. A key has at least 32 characters.
const SCRYPT_WORK_FACTOR = 15;
const NEW_LINE = 10;

const age = () => import('age-encryption');

async function encrypted(stream, key) {
  const encrypter = new (await age()).Encrypter();
  encrypter.setScryptWorkFactor(SCRYPT_WORK_FACTOR);
  encrypter.setPassphrase(key);
  return encrypter.encrypt(ReadableStream.from(stream));
}

export async function writeLines(file, lines, key) {
  // Most of a large backup is pictures and PDFs, which a higher level takes longer over and shrinks no further.
  const zipped = compose(Readable.from(lines, { objectMode: false }), createGzip({ level: constants.Z_BEST_SPEED }));
  await writeSteadily(file, key ? await encrypted(zipped, key) : zipped);
}

async function* decrypted(file, key) {
  const decrypter = new (await age()).Decrypter();
  decrypter.addPassphrase(key);
  const source = fs.createReadStream(file);
  try {
    yield* await decrypter.decrypt(ReadableStream.from(source));
  } finally {
    source.destroy();
  }
}

/** The key that the file is encrypted with, of the two that the operator can give; none for a plain file. */
export async function keyOfBackup(file, { dataKey, oldKey }) {
  const start = await buffer(fs.createReadStream(file, { end: AGE_SIGNATURE.length - 1 }));
  if (String(start) !== AGE_SIGNATURE) return undefined;
  if (!dataKey) throw new OperatorError('DATA_KEY must be set: this backup is encrypted. Nothing was changed.');
  for (const key of [dataKey, oldKey].filter(Boolean)) {
    const chunks = decrypted(file, key);
    try {
      await chunks.next();
      await chunks.return();
      return key;
    } catch (error) {
      if (!/no identity matched/.test(error.message)) throw error;
    }
  }
  throw new OperatorError(
    `${oldKey ? 'Neither DATA_KEY nor OLD_DATA_KEY is' : 'DATA_KEY is not'} the key of this backup. ` +
      'For one taken before rotate-key, set OLD_DATA_KEY to the key of that time. Nothing was changed.',
  );
}

/** Not `compose`, which stops listening once its input has ended: gunzip's error for a cut-off file comes after that. */
export async function* unzipped(file, key) {
  const source = key ? Readable.from(decrypted(file, key), { objectMode: false }) : fs.createReadStream(file);
  const gunzip = createGunzip();
  try {
    yield* source.on('error', (error) => gunzip.destroy(error)).pipe(gunzip);
  } finally {
    source.destroy();
  }
}

/** Holds one line at a time. readline would read a thousand ahead, and a line may hold a whole PDF. */
export async function* readLines(file, key) {
  let pieces = [];
  for await (let chunk of unzipped(file, key)) {
    for (let end; (end = chunk.indexOf(NEW_LINE)) >= 0; chunk = chunk.subarray(end + 1)) {
      yield String(Buffer.concat([...pieces, chunk.subarray(0, end)]));
      pieces = [];
    }
    pieces.push(chunk);
  }
}
