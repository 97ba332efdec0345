import { Buffer } from 'node:buffer';
import { createHmac } from 'node:crypto';

const BASE_32 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';

/** What an authenticator app shows, `steps` half-minutes from now: RFC 6238, apart from the server's library. */
export function codeOf(secret, steps = 0) {
  const bits = [...secret].map((letter) => BASE_32.indexOf(letter).toString(2).padStart(5, '0')).join('');
  const key = Buffer.from(bits.match(/.{8}/g).map((byte) => parseInt(byte, 2)));
  const counter = Buffer.alloc(8);
  counter.writeUInt32BE(Math.floor(Date.now() / 30_000) + steps, 4);
  const digest = createHmac('sha1', key).update(counter).digest();
  return String((digest.readUInt32BE(digest[19] % 16) % 2 ** 31) % 1_000_000).padStart(6, '0');
}

/** Sets up a second factor for an editor who has just signed in, or who gives `proof`. */
export async function enrol(editor, proof = {}) {
  const { secret } = (await editor.post('/me/second-factor', proof)).body;
  const { recovery_codes } = (await editor.put('/me/second-factor', { code: codeOf(secret) })).body;
  return { secret, recoveryCodes: recovery_codes };
}
