import { TOTP } from 'otpauth';

/** What an authenticator app shows, `steps` half-minutes from now. */
export const codeOf = (secret, steps = 0) => new TOTP({ secret }).generate({ timestamp: Date.now() + steps * 30_000 });

/** Sets up a second factor for an editor who has just signed in, or who gives `proof`. */
export async function enrol(editor, proof = {}) {
  const { secret } = (await editor.post('/me/second-factor', proof)).body;
  const { recovery_codes } = (await editor.put('/me/second-factor', { code: codeOf(secret) })).body;
  return { secret, recoveryCodes: recovery_codes };
}
