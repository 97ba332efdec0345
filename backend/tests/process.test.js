import fs from 'node:fs/promises';
import { aDraft } from '#testing/samples.js';
import { scratchDatabase } from '#testing/scratchDatabase.js';
import { spawnServer } from '#testing/serverProcess.js';
import { readSettings } from '../config/settings.js';

test.each([
  [{ PORT: 'eighty' }, /^PORT must be/],
  [{ DATABASE_URL: 'mysql://localhost/guide' }, /^DATABASE_URL must be/],
  [{ EDITOR_EMAILS: 'a@example.test; b@example.test' }, /^EDITOR_EMAILS must be/],
  [{ TRUST_PROXY: 'true' }, /^TRUST_PROXY must be/],
  [{ SMTP_URL: 'smtp://localhost' }, /^MAIL_FROM must be/],
  [
    { NODE_ENV: 'production', PUBLIC_URL: 'http://example.test' },
    /PUBLIC_URL.*\nJWT_SECRET.*\nSMTP_URL.*\nDATA_KEY.*\nTRUST_PROXY/,
  ],
  [{ NODE_ENV: 'production', TRUST_PROXY: '0' }, /TRUST_PROXY must name the proxy/],
  [{ DATA_KEY: 'short' }, /^DATA_KEY must be at least 32/],
])('the settings %j are refused by name', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

test('the embedded database refuses a second process, survives a kill, and logs nothing personal', async () => {
  const { env, dataDir, discard } = await scratchDatabase(null);
  let server = await spawnServer({ ...env, LOG_LEVEL: 'http' });
  try {
    const visitor = await server.signIn();
    const draft = aDraft();
    await visitor.post('/permit/drafts', draft);
    await visitor.get(`/sync/permits?since=${draft.passport_number}`);
    await expect(spawnServer(env)).rejects.toThrow('Another process is using the database');
    await server.stop('SIGKILL');
    expect(server.output()).toContain('POST /permit/drafts 200');
    for (const secret of [visitor.token, draft.passport_number, draft.surname])
      expect(server.output()).not.toContain(secret);

    server = await spawnServer(env);
    expect((await server.as(visitor).get('/sync/permits')).body.items).toMatchObject([draft]);
    expect((await fs.stat(dataDir)).mode & 0o777).toBe(0o700);
  } finally {
    await server.stop();
    await discard();
  }
});
