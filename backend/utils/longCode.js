import { randomInt } from 'node:crypto';
import { LONG_CODE_LENGTH } from '#rules/account/schemas.js';

// Without the letters and digits that look alike.
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** A code of 59 bits, which needs no limit on guesses. */
export const newLongCode = () =>
  Array.from({ length: LONG_CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export const isLongCode = (code) => code.length === LONG_CODE_LENGTH;

/** As it is shown: `ABCD-EFGH-JKMN`. */
export const grouped = (code) => code.match(/.{4}/g).join('-');
