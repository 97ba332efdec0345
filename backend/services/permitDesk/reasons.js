// Reasons for a rejection that all editors share. A rejection stores the words, so changing one alters no decision.
import { MOST_REASONS } from '#rules/permit/desk.js';
import { inScope, query } from '#backend/database/queries.js';
import { conflict } from '#backend/utils/errors.js';

export const listReasons = async () => ({
  items: await query('SELECT id, text_en, text_ar FROM rejection_reasons ORDER BY created_at, id'),
});

export const saveReason = (id, { text_en, text_ar }) =>
  inScope('rejection reasons', async () => {
    const [{ others }] = await query('SELECT count(*)::int AS others FROM rejection_reasons WHERE id <> $1', [id]);
    if (others >= MOST_REASONS) throw conflict('too_many_reasons', `At most ${MOST_REASONS} reasons can be saved.`);
    await query(
      `INSERT INTO rejection_reasons (id, text_en, text_ar) VALUES ($1, $2, $3)
       ON CONFLICT (id) DO UPDATE SET text_en = $2, text_ar = $3`,
      [id, text_en, text_ar],
    );
    return { id, text_en, text_ar };
  });

export const deleteReason = async (id) => void (await query('DELETE FROM rejection_reasons WHERE id = $1', [id]));
