import { presentUser } from '../models/user.model.js';
import { registerDevice, updateProfile } from '../services/account.service.js';
import { cancelDeletion, requestDeletion } from '../services/deletion.service.js';
import { exportPersonalData } from '../services/personalData.service.js';

export const show = ({ user }) => presentUser(user);
export const update = ({ user, body }) => updateProfile(user.id, body);
export const exportData = ({ user }) => exportPersonalData(user);
export const askForDeletion = ({ user }) => requestDeletion(user.id);
export const keepAccount = ({ user }) => cancelDeletion(user.id);
export const addDevice = ({ user, body, ip }) =>
  registerDevice({ ...body, language: body.language ?? user?.language ?? 'en' }, user?.session_id ?? null, ip);
