export const IMPORT_TABLES = ['places', 'sim-offers', 'embassies', 'entry-rules'];
export const IMPORT_MEGABYTES = 50;
export const IMPORT_ROWS = 200_000;
export const STAGED_PAGE_SIZE = 250;
export const MAP_MEGABYTES = 60;
export const MAP_NODES = 8_000_000;
export const EXPORT_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
