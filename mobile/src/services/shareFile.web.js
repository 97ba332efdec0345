export async function shareFile({ name, mimeType, content }) {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** A browser is handed the file from memory, so there is no copy. */
export async function dropSharedCopies() {}
