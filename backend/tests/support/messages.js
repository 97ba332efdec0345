import { query } from '#backend/database/queries.js';
import { sendQueued } from '#backend/services/messages/index.js';

export const countOf = async (table) => (await query(`SELECT count(*)::int FROM ${table}`))[0].count;

/** Makes every pause, lease and wait for a receipt run out. */
export async function passTime() {
  await query('UPDATE queued_mail SET due_at = now()');
  await query('UPDATE push_deliveries SET due_at = now() WHERE isfinite(due_at)');
  await query('UPDATE push_turn SET free_at = now()');
}

/** Sends all that waits, and gives what the fake `push` got about the update `id`, in order of device. */
export async function pushesOf(push, id) {
  await passTime();
  await sendQueued();
  return push.sent.filter(({ data }) => data.params.id === id).sort((a, b) => a.to.localeCompare(b.to));
}

/** Registers `count` guests' devices, every second one in Arabic. `deviceNumber(n)` is the nth one's token. */
export const addDevices = (count) =>
  query(
    `INSERT INTO push_tokens (token, language)
     SELECT 'ExponentPushToken[' || n || ']', CASE WHEN n % 2 = 0 THEN 'ar' ELSE 'en' END FROM generate_series(1, $1::int) n
     ON CONFLICT DO NOTHING`,
    [count],
  );
export const deviceNumber = (n) => `ExponentPushToken[${n}]`;

export const addUpdate = async (publishedAt = new Date()) =>
  (
    await query(
      `INSERT INTO official_updates (id, title_en, title_ar, body, published_at)
       VALUES (gen_random_uuid(), 'A test notice', 'إشعار تجريبي', 'Its text', $1) RETURNING id`,
      [publishedAt],
    )
  )[0].id;
