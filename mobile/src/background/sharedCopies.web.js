/** A browser is handed a file from memory. */
export function clearSharedCopies() {}
