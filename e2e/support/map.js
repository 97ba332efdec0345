import { expect } from '@playwright/test';

/** Leaves a street pack on a device, as its download would. `file` is a path, or what Playwright takes for a file. */
export async function giveStreetPack(device, url, file) {
  const page = await device.newPage();
  await page.goto(`${url}/api/map/about`);
  await page.setContent('<input type="file">');
  await page.setInputFiles('input', file);
  await page.evaluate(async () => {
    const bytes = new Uint8Array(await document.querySelector('input').files[0].arrayBuffer());
    const opening = indexedDB.open('keyval-store');
    opening.onupgradeneeded = () => opening.result.createObjectStore('keyval');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const writing = opening.result.transaction('keyval', 'readwrite');
    writing.objectStore('keyval').put(bytes, 'streets/pack');
    await new Promise((resolve) => (writing.oncomplete = resolve));
  });
  await page.close();
}

export const expectStreets = (page) => expect(page.getByTestId('map-tile').first()).toBeAttached({ timeout: 30_000 });

/** Drags a map that fills a phone's screen by some pixels. */
export async function dragMap(page, across, down) {
  const [x, y] = [195 - across / 2, 380 - down / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + across, y + down, { steps: 12 });
  await page.mouse.up();
}
