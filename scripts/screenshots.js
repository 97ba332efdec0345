// Makes the README's pictures from the real app, with the starter content and specimen applications.
// `npm run screenshots -- map` makes only those named.
import fs from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { button, openApp } from '../e2e/support/app.js';
import { DESK, launchOptions, PHONE } from '../e2e/support/browser.js';
import { dragMap, expectStreets, giveStreetPack } from '../e2e/support/map.js';
import { aVisit } from '../e2e/support/visit.js';
import { anApplication } from '#testing/permits.js';
import { inDays } from '#testing/samples.js';
import { scratchDatabase } from '#testing/scratchDatabase.js';
import { spawnServer } from '#testing/serverProcess.js';
import { hasQatarPack, qatarPack } from '#testing/streets/qatarPack.js';

const FOLDER = new URL('../docs/screenshots/', import.meta.url);
const SCREENS = ['home', 'permit', 'plan', 'sim', 'emergency'];
const STEPS = ['signIn', 'apply', 'beApproved', 'planDays', 'chooseSim', 'callAmbulance'];
const SCALE = 1.5;
const [GAP, CORNER] = [36, 30];
const MOST_BYTES = 400_000;
const SPECIMENS = ['SE', 'IN', 'GB', 'JP', 'BR', 'KE', 'DE', 'MA'];

async function save(name, picture) {
  const file = fileURLToPath(new URL(`${name}.png`, FOLDER));
  const { size } = await picture.png({ palette: true, dither: 0 }).toFile(file);
  if (size > MOST_BYTES) throw new Error(`${name}.png is ${size} bytes, over the limit of ${MOST_BYTES}`);
  console.log(`${name}.png: ${Math.round(size / 1000)} kB`);
}

async function sideBySide(shots) {
  const { width, height } = await sharp(shots[0]).metadata();
  const shape = (paint) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="${CORNER}" ${paint}/></svg>`,
    );
  const frame = [
    { input: shape(''), blend: 'dest-in' },
    { input: shape('fill="none" stroke="#888" stroke-width="2"') },
  ];
  const framed = await Promise.all(shots.map((shot) => sharp(shot).composite(frame).toBuffer()));
  return sharp({
    create: { width: shots.length * (width + GAP) - GAP, height, channels: 4, background: 'transparent' },
  }).composite(framed.map((input, index) => ({ input, top: 0, left: index * (width + GAP) })));
}

async function phoneScreens(browser, backend, language) {
  const page = await browser.newPage({ ...PHONE, baseURL: backend.url, deviceScaleFactor: SCALE });
  const shots = {};
  async function look(name) {
    if (!SCREENS.includes(name)) return;
    // A toast leaves by itself.
    await page.getByTestId('toast').waitFor({ state: 'hidden' });
    await page.mouse.move(0, 0);
    await page.evaluate(() => document.querySelectorAll('[tabindex="0"]').forEach((part) => (part.scrollTop = 0)));
    shots[name] = await page.screenshot({ animations: 'disabled' });
  }
  const steps = aVisit({ page, backend, language, look });
  for (const step of STEPS) await steps[step]();
  const inOrder = SCREENS.map((name) => shots[name]);
  return sideBySide(language === 'ar' ? inOrder.reverse() : inOrder);
}

async function permitQueue(browser, backend) {
  const editor = await backend.signInEditor();
  for (const [index, nationality] of SPECIMENS.entries()) {
    await anApplication(index % 3 ? 'submitted' : 'under_review', await backend.signIn(), editor, {
      given_names: 'Specimen',
      surname: `Applicant ${'ABCDEFGH'[index]}`,
      nationality,
      passport_number: `SPEC000${index + 1}`,
      arrival_date: inDays(2 + index * 4),
      departure_date: inDays(7 + index * 4),
    });
  }
  const page = await browser.newPage({ ...DESK, baseURL: backend.url });
  await openApp(page, '/editor/permits', { as: editor });
  await page.getByRole('row').nth(SPECIMENS.length).waitFor();
  return sharp(await page.screenshot());
}

/** Country, district and street, in English and then in Arabic. */
async function streetMaps(browser, backend) {
  const pack = await qatarPack(backend.dataDir);
  const shots = [];
  for (const [language, name, zoomOut] of [
    ['en', 'Souq Waqif', 'Zoom out'],
    ['ar', 'سوق واقف', 'تصغير'],
  ]) {
    const device = await browser.newContext({ ...PHONE, baseURL: backend.url });
    await giveStreetPack(device, backend.url, pack);
    const page = await device.newPage();
    await openApp(page, `/map?${new URLSearchParams({ lat: 25.2872, lng: 51.533, name })}`, { language });
    await expectStreets(page);
    const scales = [];
    for (const { steps, drag } of [{ steps: 0 }, { steps: 3, drag: [40, 110] }, { steps: 4, drag: [110, -15] }]) {
      for (let step = 0; step < steps; step += 1) await button(page, zoomOut).click();
      if (drag) await dragMap(page, ...drag);
      await page.mouse.move(0, 0);
      scales.unshift(await page.screenshot({ animations: 'disabled' }));
    }
    shots.push(...scales);
  }
  return sideBySide(shots);
}

const PICTURES = {
  english: (...stage) => phoneScreens(...stage, 'en'),
  arabic: (...stage) => phoneScreens(...stage, 'ar'),
  console: permitQueue,
  ...(hasQatarPack && { map: streetMaps }),
};
const wanted = process.argv.slice(2);

await fs.mkdir(FOLDER, { recursive: true });
const database = await scratchDatabase();
const backend = { ...database, ...(await spawnServer(database.env)) };
let browser;
try {
  browser = await chromium.launch(launchOptions);
  for (const [name, make] of Object.entries(PICTURES))
    if (!wanted.length || wanted.includes(name)) await save(name, await make(browser, backend));
} finally {
  await browser?.close();
  await backend.stop();
  await database.discard();
}
