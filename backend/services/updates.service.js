import { LANGUAGES } from '#rules/common/countries.js';
import { inLanguage } from '#rules/common/text.js';
import { UPDATES as STARTER_UPDATES } from '#rules/starter/updates.data.js';
import { inScope, query } from '../database/queries.js';
import { followRelease, queueAnnouncement } from './messages/pushQueue.js';

const wordingOf = (update) =>
  Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      { title: inLanguage(update, 'title', language), body: inLanguage(update, 'body', language) },
    ]),
  );

/** Finds the released updates that have had no push, and records them so that none gets a second. */
const claimUnannounced = () =>
  query(
    `WITH claimed AS (
       INSERT INTO announced_updates SELECT id FROM official_updates
       WHERE released AND id <> ALL ($1) AND id NOT IN (SELECT id FROM announced_updates) RETURNING id
     ) SELECT * FROM official_updates JOIN claimed USING (id) ORDER BY published_at`,
    [STARTER_UPDATES.map(({ id }) => id)],
  );

/**
 * Shows the updates whose time has come, hides any that were moved into the future, and queues each one's push
 * the first time that it shows. It joins the caller's transaction.
 */
export const releaseDueUpdates = () =>
  inScope('updates', async () => {
    // Not now(), which is when this transaction began: an update published while it waited for the lock would be hidden.
    const changed = await query(
      `UPDATE official_updates SET released = NOT released
       WHERE released <> (published_at <= statement_timestamp()) RETURNING id`,
    );
    if (changed.length) await followRelease(changed.map(({ id }) => id));
    for (const update of await claimUnannounced()) {
      const data = { screen: 'Update', params: { id: update.id } };
      await queueAnnouncement({ updateId: update.id, wording: wordingOf(update), data });
    }
  });
