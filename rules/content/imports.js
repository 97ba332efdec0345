export const IMPORT_TABLES = ['places', 'sim-offers', 'embassies', 'entry-rules'];
export const IMPORT_MEGABYTES = 50;
export const IMPORT_ROWS = 200_000;
export const STAGED_PAGE_SIZE = 250;
