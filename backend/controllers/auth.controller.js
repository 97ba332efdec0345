import { sendCode, signInWithCode, signInWithPassword } from '../services/auth.service.js';
import { endSession } from '../services/session.service.js';

export const requestCode = ({ body, ip }) => sendCode(body, ip);
export const verifyCode = ({ body, ip }) => signInWithCode(body, ip);
export const verifyPassword = ({ body, ip }) => signInWithPassword(body, ip);

export async function signOut({ user }) {
  await endSession(user.session_id);
}
