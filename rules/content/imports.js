export const IMPORT_SECTIONS = ['places', 'sim-offers', 'embassies'];
export const IMPORT_MEGABYTES = 50;
export const IMPORT_ROWS = 200_000;
