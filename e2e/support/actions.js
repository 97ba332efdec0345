/**
 * Counts, across reloads, what a person does on a page: `taps` (a press, a drop, or choosing in the system's file picker),
 * `keys` pressed outside a field, and `characters` typed, where a date is its eight digits.
 */
export async function countActions(page) {
  const counts = { taps: 0, keys: 0, characters: 0 };
  await page.exposeFunction('countAction', (kind, number) => void (counts[kind] += number));
  await page.addInitScript(() => {
    const on = (type, listener) => window.addEventListener(type, listener, true);
    const isField = ({ target }) => target.matches?.('input:not([type=file]), textarea');
    for (const type of ['pointerdown', 'drop']) on(type, () => window.countAction('taps', 1));
    on('change', ({ target }) => target.type === 'file' && window.countAction('taps', 1));
    on('keydown', (event) => isField(event) || window.countAction('keys', 1));
    // Playwright's `fill` puts in a whole value at once, without the tap on its field.
    on('input', (event) => {
      if (!isField(event)) return;
      window.countAction('taps', 1);
      window.countAction('characters', event.target.type === 'date' ? 8 : event.target.value.length);
    });
  });
  return counts;
}

/** Drops `{name, bytes}` files on an element, as from a file manager. */
export async function dropFiles(target, files) {
  const dataTransfer = await target.page().evaluateHandle(
    (all) => {
      const transfer = new DataTransfer();
      for (const { name, bytes } of all) transfer.items.add(new File([new Uint8Array(bytes)], name));
      return transfer;
    },
    files.map(({ name, bytes }) => ({ name, bytes: [...bytes] })),
  );
  await target.dispatchEvent('drop', { dataTransfer });
}
