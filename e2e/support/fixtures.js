import { test as base, expect } from '@playwright/test';
import { scratchDatabase } from '#testing/scratchDatabase.js';
import { spawnServer } from '#testing/serverProcess.js';

async function serve(use) {
  const database = await scratchDatabase();
  const server = await spawnServer(database.env);
  await use({ ...server, ...database });
  await server.stop();
  await database.discard();
}

/** Fails the test if a page of `context` contacts another host or throws. */
function watchContext(context, origin) {
  const problems = [];
  context.on(
    'request',
    (request) =>
      /^(http|ws)/.test(request.url()) && new URL(request.url()).origin !== origin && problems.push(request.url()),
  );
  context.on('weberror', (error) => problems.push(error.error().stack));
  return () => expect(problems).toEqual([]);
}

/**
 * `backend` is the real server with an API client. A worker's tests share one, so a test that changes public
 * content asks for its own with `test.use({ ownBackend: true })`. `anotherPage(options)` is a second device.
 */
export const test = base.extend({
  ownBackend: [false, { option: true }],
  sharedBackend: [({ playwright: _ }, use) => serve(use), { scope: 'worker' }],
  backend: ({ ownBackend, sharedBackend }, use) => (ownBackend ? serve(use) : use(sharedBackend)),
  baseURL: ({ backend }, use) => use(backend.url),

  async context({ context, backend }, use) {
    const check = watchContext(context, backend.url);
    await use(context);
    check();
  },

  async anotherPage({ browser, backend }, use) {
    const opened = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL: backend.url, ...options });
      opened.push({ context, check: watchContext(context, backend.url) });
      return context.newPage();
    });
    for (const { context, check } of opened) {
      await context.close();
      check();
    }
  },
});

export { expect };
