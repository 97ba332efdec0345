// An eSIM's activation code, as GSMA SGP.22 lays it out: LPA:1$<SM-DP+ address>$<matching id>[$<more fields>].
import { tidy } from '../common/text.js';

const LONGEST_TEXT = 10_000;
const LONGEST_CODE = 259;
const CODE =
  /(?:LPA:|^)1\$((?:[a-z\d-]{1,63}\.){1,8}[a-z]{2,63}(?::\d{1,5})?)\$([\w-]*)((?:\$(?:[\w.-]*[\w-])?)*)(?![\w$-])/gi;

/**
 * Finds the code in pasted text, which may be a whole message or an install link: `{code, address, matchingId}`,
 * or `{error}`. Text with several codes is an error, since a guess could install somebody else's eSIM.
 */
export function readActivationCode(pasted) {
  if (pasted.length > LONGEST_TEXT) return { error: 'too_long' };
  const text = tidy(pasted).replace(/%24/g, '$').replace(/%3A/gi, ':');
  const found = new Map();
  for (const [, address, matchingId, rest] of text.matchAll(CODE)) {
    const code = `LPA:1$${address}$${matchingId}${rest}`;
    if (code.length <= LONGEST_CODE) found.set(code, { code, address, matchingId });
  }
  if (found.size === 1) return [...found.values()][0];
  return { error: found.size ? 'several_activation_codes' : 'no_activation_code' };
}
