import { registerDevice } from '../services/devices.service.js';

export const register = ({ user, body: { token, language }, ip }) =>
  registerDevice({ token, language: language ?? user?.language ?? 'en' }, user?.session_id ?? null, ip);
