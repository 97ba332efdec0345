import { LANGUAGES } from '#rules/common/countries.js';
import { inLanguage } from '#rules/common/text.js';
import { UPDATES as STARTER_UPDATES } from '#rules/starter/updates.data.js';
import { inScope, query } from '../database/queries.js';
import { followRelease, queueAnnouncement, takeBack } from './messages/pushQueue.js';

const wordingOf = (update) =>
  Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      { title: inLanguage(update, 'title', language), body: inLanguage(update, 'body', language) },
    ]),
  );

/**
 * Finds the released updates that have had no push, or have become urgent since theirs, and records them so that none
 * gets a second. An alert that has already ended waits, in case its end is put right.
 */
const claimUnannounced = () =>
  query(
    `WITH claimed AS (
       INSERT INTO announced_updates SELECT id, item.urgent FROM official_updates item
       LEFT JOIN announced_updates pushed USING (id)
       WHERE released AND id <> ALL ($1) AND (NOT item.urgent OR ends_at > statement_timestamp())
         AND (pushed.urgent IS NULL OR item.urgent > pushed.urgent)
       ON CONFLICT (id) DO UPDATE SET urgent = true RETURNING id
     ) SELECT * FROM official_updates JOIN claimed USING (id) ORDER BY published_at`,
    [STARTER_UPDATES.map(({ id }) => id)],
  );

/** A withdrawn update is pushed afresh if it is published again, and one that is no longer urgent is if it becomes so. */
async function takeBackWithdrawn() {
  const taken = await query(
    `WITH withdrawn AS (
       DELETE FROM announced_updates pushed USING official_updates item WHERE item.id = pushed.id AND withdrawn
       RETURNING pushed.id
     ), calmed AS (
       UPDATE announced_updates pushed SET urgent = false FROM official_updates item
       WHERE item.id = pushed.id AND pushed.urgent > item.urgent AND NOT withdrawn RETURNING pushed.id
     ) TABLE withdrawn UNION TABLE calmed`,
  );
  if (taken.length) await takeBack(taken.map(({ id }) => id));
}

/**
 * Shows the updates whose time has come, hides any that were withdrawn or moved into the future, and queues each one's
 * push the first time that it shows. It joins the caller's transaction.
 */
export const releaseDueUpdates = () =>
  inScope('updates', async () => {
    await takeBackWithdrawn();
    // Not now(), which is when this transaction began: an update published while it waited for the lock would be hidden.
    const changed = await query(
      `UPDATE official_updates SET released = NOT released
       WHERE released <> (published_at <= statement_timestamp() AND NOT withdrawn) RETURNING id`,
    );
    if (changed.length) await followRelease(changed.map(({ id }) => id));
    for (const update of await claimUnannounced()) {
      const data = { screen: 'Update', params: { id: update.id } };
      if (update.urgent) await takeBack([update.id]);
      await queueAnnouncement({ updateId: update.id, urgent: update.urgent, wording: wordingOf(update), data });
    }
  });
