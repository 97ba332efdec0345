import { expect } from '@playwright/test';

const STEPS = 12;

export const stopTitles = (page) => page.getByTestId('stop-title').filter({ visible: true });

/** A row far off to one side counts as visible, and a script could scroll to it, so its side is checked first. */
export async function expectStopsInView(page, titles) {
  await expect(stopTitles(page)).toHaveText(titles);
  for (const title of await stopTitles(page).all()) {
    await expect.poll(async () => Math.abs((await title.boundingBox()).x)).toBeLessThan(page.viewportSize().width);
    await title.scrollIntoViewIfNeeded();
    await expect(title).toBeInViewport();
  }
}

async function centreOf(locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Calls `press` on a stop, and waits until holding it has lifted it. */
export async function lift(stop, press) {
  const width = () => stop.evaluate((node) => node.closest('[data-testid=plan-stop]').getBoundingClientRect().width);
  const resting = await width();
  await press();
  await expect.poll(width).toBeGreaterThan(resting + 1);
}

/**
 * One finger, through the browser's own touch input: down on `from`, across to `to`, and up. `to` is a locator or a
 * distance downwards. With `hold: false` it is a swipe.
 */
export async function touchDrag(page, from, to, { hold = true } = {}) {
  const target = typeof to === 'number' ? undefined : await centreOf(to);
  const start = await centreOf(from);
  const end = target ?? { x: start.x, y: start.y + to };
  const input = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => input.send('Input.dispatchTouchEvent', { type, touchPoints });

  await (hold ? lift(from, () => touch('touchStart', start)) : touch('touchStart', start));
  for (let step = 1; step <= STEPS; step += 1) {
    const along = (axis) => start[axis] + ((end[axis] - start[axis]) * step) / STEPS;
    await touch('touchMove', { x: along('x'), y: along('y') });
  }
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
  await touch('touchEnd');
  await input.detach();
}
