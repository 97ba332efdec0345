import { withDatabase } from '#testing/asReleased.js';
import { aFamily, anApplication } from '#testing/permits.js';
import { spawnServer } from '#testing/serverProcess.js';
import { query } from '#backend/database/queries.js';
import { button, expectAccessible, openApp, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { starting, wordsIn } from './support/words.js';

test.use({ ownBackend: true });

test('a visitor is warned of erasure, keeps the outcome and sees when it was opened; editors see who looked', async ({
  backend,
  anotherPage,
}) => {
  test.setTimeout(180_000);
  const [warned, erased, editor] = [await backend.signIn(), await backend.signIn(), await backend.signInEditor()];
  await anApplication('approved', warned, editor, { passport_number: 'WA0000001' });
  const { id, reference } = await anApplication('approved', erased, editor, aFamily());
  await editor.get(`/permit/${id}`);
  await editor.get(`/permit/${id}/pdf`);

  await backend.stop();
  await withDatabase(backend.env, async () => {
    await query(
      'UPDATE permit_applications SET arrival_date = current_date - 205, departure_date = current_date - 200',
    );
    await query('UPDATE permit_applications SET erase_on = current_date - 1 WHERE id = $1', [id]);
    await query("DELETE FROM job_runs WHERE name = 'retention'");
  });
  const server = await spawnServer({ ...backend.env, PORT: new URL(backend.url).port });
  try {
    await expect.poll(async () => (await erased.get(`/permit/${id}`)).body.erased_at, { timeout: 30_000 }).toBeTruthy();
    for (const language of ['en', 'ar']) {
      const t = wordsIn(language, 'looks');
      const open = async (as, path, width = 390) => {
        const page = await anotherPage({ viewport: { width, height: 844 } });
        await openApp(page, path, { as, language });
        return page;
      };
      const notice = await open(warned, '/permit');
      await expect(shown(notice, starting(t('retention.due'))).first()).toBeInViewport();

      const page = await open(erased, '/permit');
      await expect(shown(page, t('family.approvedFor', { granted: 4, total: 4 }))).toBeInViewport();
      await expect(shown(page, new RegExp(reference)).first()).toBeInViewport();
      await expect(button(page, t('permit.view'))).toHaveCount(0);
      await expectAccessible(page);
      await button(page, t('retention.show')).click();
      await expect(shown(page, starting(t('retention.actions.downloaded')))).toBeInViewport();

      const desk = await open(editor, '/editor/looks', language === 'en' ? 1280 : 390);
      await desk.getByLabel(t('looks.search')).fill(reference);
      await expect(shown(desk, t('looks.actions.under_review'))).toHaveCount(1);
      await expect(shown(desk, t('looks.actions.downloaded'))).toBeInViewport();
      await expectAccessible(desk);
    }
  } finally {
    await server.stop();
  }
});
