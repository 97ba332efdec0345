import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const pack = (value) => JSON.stringify({ format: 1, value });

/**
 * Opens a screen. On this page's first load the device is given a `language` and, with `as`, a session from
 * `backend.signIn()`. `fresh` leaves it as on a first launch.
 */
export async function openApp(page, path = '/', { as, language = 'en', fresh } = {}) {
  const stored = {
    ...(!fresh && { preferences: pack({ language, welcomed: true }) }),
    ...(as && { 'session-token': pack(as.token), 'session/user': pack(as.user) }),
  };
  await page.addInitScript((entries) => {
    if (window !== window.top || !location.protocol.startsWith('http')) return;
    // What the app hands to the system (tel:, sms:, a website) is noted, not opened.
    window.opened = [];
    const open = window.open;
    window.open = (url, ...rest) => (window.opened.push(url), url.startsWith('blob:') ? open(url, ...rest) : null);
    if (localStorage.getItem('test-prepared')) return;
    for (const [key, text] of Object.entries({ ...entries, 'test-prepared': '1' })) localStorage.setItem(key, text);
  }, stored);
  await page.goto(path);
}

export const openedAddresses = (page) => page.evaluate(() => window.opened);
export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
/** Text on the screen in view. Screens underneath stay in the page, hidden. */
export const shown = (page, text) =>
  page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });

/** Cuts the network, once the service worker holds the app. */
export async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);

export async function standAt(page, { lat, lng, accuracy = 10 }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 160)).join(' | ')}`)).toEqual(
    [],
  );
}
