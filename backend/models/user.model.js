import { defineModel } from '../database/models.js';
import { INSTANT, INTEGER, TEXT, withId } from './columns.js';

export const User = defineModel(
  'users',
  withId({
    email: TEXT,
    display_name: TEXT,
    nationality: TEXT,
    language: TEXT,
    role: TEXT,
    password_hash: TEXT,
    version: INTEGER,
    created_at: INSTANT,
    deletion_requested_at: INSTANT,
  }),
);

/** A user, model or plain row, as the API shows it. */
export const presentUser = (user) => ({
  id: user.id,
  email: user.email,
  display_name: user.display_name,
  nationality: user.nationality,
  language: user.language,
  role: user.role,
  has_password: Boolean(user.password_hash),
  version: user.version,
  created_at: user.created_at,
  deletion_requested_at: user.deletion_requested_at,
});
