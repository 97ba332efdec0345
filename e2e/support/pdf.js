import { button } from './app.js';

/** The text of the PDF that a page shows, in a frame or, where the browser cannot, beside it. */
export async function shownPdf(page, openLabel) {
  if (!(await page.evaluate(() => navigator.pdfViewerEnabled))) await button(page, openLabel).click();
  const source = await page.waitForFunction(() => document.querySelector('iframe')?.src ?? window.opened.at(-1));
  return page.evaluate(async (url) => (await fetch(url)).text(), await source.jsonValue());
}
