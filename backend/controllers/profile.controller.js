import { presentUser } from '../models/user.model.js';
import { setPassword } from '../services/auth.service.js';
import { updateProfile } from '../services/profile.service.js';

export const show = ({ user }) => presentUser(user);
export const update = ({ user, body }) => updateProfile(user.id, body);
export const changePassword = ({ user, body }) => setPassword(user, body.password);
