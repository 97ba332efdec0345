import { readPassport } from '../services/passport/index.js';

export const read = ({ user, file }) => readPassport(user.id, file?.buffer);
