import Bowser from 'bowser';
import { sendCode, signInWithCode, signInWithPassword } from '../services/auth.service.js';
import { beginEnrolment, setPassword } from '../services/credentials.service.js';
import { confirmSecret } from '../services/secondFactor.service.js';
import { endListedSession, endSession, listSessions } from '../services/session.service.js';

const LONGEST_AGENT = 300;

/** A phone names itself. A browser is named from its header, as "Chrome, Windows". */
function withDeviceName(body, { req }) {
  const agent = req.get('User-Agent')?.slice(0, LONGEST_AGENT);
  const { browser, os } = agent ? Bowser.parse(agent) : {};
  return { ...body, device_name: body.device_name ?? (os?.name && [browser.name, os.name].filter(Boolean).join(', ')) };
}

export const requestCode = ({ body, ip }) => sendCode(body, ip);
export const verifyCode = ({ body, ip }, response) => signInWithCode(withDeviceName(body, response), ip);
export const verifyPassword = ({ body, ip }, response) => signInWithPassword(withDeviceName(body, response), ip);

export async function signOut({ user }) {
  await endSession(user.session_id);
}

export const changePassword = ({ user, body }) => setPassword(user, body);
export const offerSecondFactor = ({ user, body }) => beginEnrolment(user, body);
export const confirmSecondFactor = ({ user, body }) => confirmSecret(user, body.code);
export const showDevices = async ({ user }) => ({ items: await listSessions(user) });
export const signDeviceOut = ({ user, params }) => endListedSession(user, params.id);
