import { DataTypes } from 'sequelize';
import { settings } from '../config/settings.js';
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
    second_factor: DataTypes.BLOB,
    version: INTEGER,
    created_at: INSTANT,
    deletion_requested_at: INSTANT,
  }),
);

export const grantedRole = (user) => user.withheld_role ?? user.role;

/** Undefined for a visitor who has none. */
export function secondFactorState(user) {
  if (user.second_factor) return 'on';
  if (grantedRole(user) === 'editor') return settings.production ? 'needed' : 'off';
  return undefined;
}

/** A user, model or plain row, as the API shows it. */
export const presentUser = (user) => ({
  id: user.id,
  email: user.email,
  display_name: user.display_name,
  nationality: user.nationality,
  language: user.language,
  role: grantedRole(user),
  has_password: Boolean(user.password_hash),
  second_factor: secondFactorState(user),
  version: user.version,
  created_at: user.created_at,
  deletion_requested_at: user.deletion_requested_at,
});
