// Timetables are staged in import_pages, as tables are.
export const sql = 'DROP TABLE transit_staging';
