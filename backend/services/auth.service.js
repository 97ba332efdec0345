import { settings } from '../config/settings.js';
import { inScope, query } from '../database/queries.js';
import { presentUser, User } from '../models/user.model.js';
import { ApiError } from '../utils/errors.js';
import { identifyCaller, rememberDevice } from './knownDevices.service.js';
import { defineLimit } from './limits.service.js';
import { isRightPassword } from './passwords.service.js';
import { requireSecondFactor } from './secondFactor.service.js';
import { startSession } from './session.service.js';
import { isRightCode, issueCode, useUpCode } from './signInCodes.service.js';

// A hotel's guests share one IP address, so its limit is high. The limits for each email address stop guessing.
const perClient = defineLimit('client', 1000, 15);

const findUser = (email) => User.findOne({ where: { email } });
const wrongCode = () => new ApiError(401, 'wrong_code', 'That code is wrong or has expired.');
const wrongPassword = () => new ApiError(401, 'wrong_password', 'That email and password do not match.');

/** `judged` is the account as it was when checked. A password or second factor set meanwhile must not be missed. */
const signIn = (judged, details, refusal) =>
  inScope(judged.id, async () => {
    const user = await User.findByPk(judged.id);
    if (user?.password_hash !== judged.password_hash || (user.second_factor && !judged.second_factor)) throw refusal();
    if (details.deviceHash) await rememberDevice(user.id, details.deviceHash);
    return { token: await startSession(user.id, details), user: presentUser(user) };
  });

export async function sendCode({ email, device, language }, client) {
  await perClient.spend(client);
  await issueCode(await identifyCaller(email, device), language);
}

/** The code is used up last, so that it can be sent again with the second factor. */
export async function signInWithCode({ email, code, second_factor, device, device_name, language = 'en' }, client) {
  await perClient.spend(client);
  const caller = await identifyCaller(email, device);
  if (!(await isRightCode(caller, code))) throw wrongCode();
  const role = settings.editorEmails.includes(email) ? 'editor' : 'visitor';
  await query('INSERT INTO users (email, role, language) VALUES ($1, $2, $3) ON CONFLICT (email) DO NOTHING', [
    email,
    role,
    language,
  ]);
  const user = await findUser(email);
  await requireSecondFactor(caller, user, second_factor);
  if (!(await useUpCode(caller, code))) throw wrongCode();
  return signIn(user, { deviceHash: caller.deviceHash, deviceName: device_name, byCode: true }, wrongCode);
}

export async function signInWithPassword({ email, password, second_factor, device, device_name }, client) {
  await perClient.spend(client);
  const [caller, user] = [await identifyCaller(email, device), await findUser(email)];
  if (!(await isRightPassword(caller, user, password))) throw wrongPassword();
  await requireSecondFactor(caller, user, second_factor);
  return signIn(user, { deviceHash: caller.deviceHash, deviceName: device_name }, wrongPassword);
}

export const applyEditorList = () =>
  query(
    `UPDATE users SET role = CASE WHEN email = ANY ($1) THEN 'editor' ELSE 'visitor' END
     WHERE role = 'editor' OR email = ANY ($1)`,
    [settings.editorEmails],
  );
