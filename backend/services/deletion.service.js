import { canCancelDeletion } from '#rules/account/deletion.js';
import { inScope } from '../database/queries.js';
import { presentUser, User } from '../models/user.model.js';
import { conflict, notFound } from '../utils/errors.js';
import { mailDeletionCancelled, mailDeletionRequested } from './deletionMail.js';

const withUser = (userId, change) =>
  inScope(userId, async () => {
    const user = await User.findByPk(userId);
    if (!user) throw notFound('account');
    await change(user);
    return presentUser(user);
  });

const setRequestDate = (user, at) => user.update({ deletion_requested_at: at, version: user.version + 1 });

/** Asking again keeps the first date. */
export const requestDeletion = (userId) =>
  withUser(userId, async (user) => {
    if (user.deletion_requested_at) return;
    await mailDeletionRequested(await setRequestDate(user, new Date()));
  });

export const cancelDeletion = (userId) =>
  withUser(userId, async (user) => {
    if (!user.deletion_requested_at) return;
    if (!canCancelDeletion(user.deletion_requested_at, new Date()))
      throw conflict('too_late_to_cancel', 'The time for cancelling this deletion has passed.');
    await mailDeletionCancelled(await setRequestDate(user, null));
  });
