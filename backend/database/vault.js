// One random data key protects what is sealed. The database stores it wrapped by DATA_KEY, so changing that secret
// rewrites one row. Without DATA_KEY, which only a trial allows, it is stored as it is.
import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { settings } from '../config/settings.js';
import { inScope, prepared, query } from './queries.js';
import { OperatorError } from '../utils/errors.js';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const SALT_BYTES = 16;

function encrypt(key, content, place) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(place));
  return Buffer.concat([nonce, cipher.update(content), cipher.final(), cipher.getAuthTag()]);
}

function decrypt(key, sealed, place) {
  const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, NONCE_BYTES), { authTagLength: TAG_BYTES });
  decipher.setAAD(Buffer.from(place)).setAuthTag(sealed.subarray(-TAG_BYTES));
  const content = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
  decipher.final();
  return content;
}

const stretch = (secret, salt) => promisify(scrypt)(secret, salt, KEY_BYTES);

/** `[key, salt]` as they are stored. A key without a salt is not wrapped. */
async function wrap(key, secret) {
  if (!secret) return [key, null];
  const salt = randomBytes(SALT_BYTES);
  return [encrypt(await stretch(secret, salt), key, 'data key'), salt];
}

async function unwrap({ key, salt }, secret) {
  if (!salt) return key;
  if (!secret) throw new OperatorError('DATA_KEY must be set: this database is encrypted. Nothing was changed.');
  const wrapping = await stretch(secret, salt);
  try {
    return decrypt(wrapping, key, 'data key');
  } catch {
    throw new OperatorError('DATA_KEY is not the key of this database. Nothing was changed.');
  }
}

const storedKey = async () => (await prepared('SELECT id, key, salt FROM data_key'))[0];

async function storedOrNewKey() {
  const stored = await storedKey();
  if (stored) return stored;
  const wrapped = await wrap(randomBytes(KEY_BYTES), settings.dataKey);
  await query('INSERT INTO data_key (key, salt) VALUES ($1, $2) ON CONFLICT DO NOTHING', wrapped);
  return storedKey();
}

function vaultOf(dataKey) {
  const [sealing, hashing] = ['seal', 'hash'].map((use) =>
    Buffer.from(hkdfSync('sha256', dataKey, '', use, KEY_BYTES)),
  );
  return {
    seal: (content, place) => encrypt(sealing, content, place),
    open: (sealed, place) => decrypt(sealing, sealed, place),
    sealJson: (value, place) => encrypt(sealing, JSON.stringify(value), place),
    openJson: (sealed, place) => JSON.parse(decrypt(sealing, sealed, place)),
    newKey: (place) => encrypt(sealing, randomBytes(KEY_BYTES), place),
    under: (sealedKey, place) => vaultOf(decrypt(sealing, sealedKey, place)),
    hash: (purpose, text) => createHmac('sha256', hashing).update(`${purpose}\0${text}`).digest(),
  };
}

let opened;

/**
 * `seal(content, place)` gives a Buffer that `open` accepts only whole and with the same `place`, such as
 * `permit_pdfs/<id>`; it throws otherwise. `hash(purpose, text)` gives the same 32 bytes each time, to search by.
 * `newKey(place)` gives a sealed key, and `under(thatKey, place)` a vault whose values are lost with it.
 *
 * Ask for the vault in each action, inside its transaction, and do not keep it: a restore by another process may
 * bring another data key. A migration's `up` may ask for it too.
 */
export async function openVault() {
  const stored = await storedOrNewKey();
  if (opened?.id !== stored.id) opened = { id: stored.id, vault: vaultOf(await unwrap(stored, settings.dataKey)) };
  return opened.vault;
}

const hasKeyTable = async () => (await query("SELECT to_regclass('data_key') IS NOT NULL AS found"))[0].found;

/** Refuses a wrong or missing DATA_KEY. It only reads, so it can run before migrations. */
export async function checkDataKey() {
  const stored = (await hasKeyTable()) && (await storedKey());
  if (stored) await unwrap(stored, settings.dataKey);
}

/** Takes the data key, if there is one yet, from under the secret `from`, and stores it under `to`. */
export const rewrapDataKey = (from, to) =>
  inScope('data key', async () => {
    const stored = (await hasKeyTable()) && (await storedKey());
    if (stored) await query('UPDATE data_key SET key = $1, salt = $2', await wrap(await unwrap(stored, from), to));
  });

/** Makes the data key where there is none, and wraps a trial's once DATA_KEY is set. */
export async function prepareDataKey() {
  const { salt } = await storedOrNewKey();
  if (settings.dataKey && !salt) await rewrapDataKey(settings.dataKey, settings.dataKey);
  await openVault();
}
