import fs from 'node:fs';
import path from 'node:path';

const onPath = (name) =>
  process.env.PATH.split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find((file) => fs.existsSync(file));

/** The system's Chromium, or the one named in CHROMIUM; failing both, Playwright's own. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? ['chromium', 'chromium-browser', 'google-chrome'].map(onPath).find(Boolean),
  args: ['--disable-gpu', '--disable-quic'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Asia/Qatar',
};
export const DESK = { ...PHONE, viewport: { width: 1280, height: 800 }, hasTouch: false };
