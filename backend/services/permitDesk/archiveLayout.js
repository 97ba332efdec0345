import { EXPORT_COLUMNS, exportRows } from '#rules/permit/queue.js';
import { DOCUMENT_KINDS, documentsByPath, handedIn, pathOf } from '#rules/permit/travellers.js';
import { FILE_EXTENSIONS } from '#rules/sync/files.js';
import { toCsv } from '#backend/utils/csv.js';

export const SHEET_NAME = 'travellers.csv';

/**
 * What the authority's zip holds, from `[{application, documents}]`: the `sheet`, the `folders`, and `files` as
 * `{path, document}`. A folder has all that one person's case needs, so it repeats the family's booking and ticket.
 */
export function archiveLayout(cases) {
  const travellers = cases.flatMap(({ application, documents }) => {
    const newest = documentsByPath(application, handedIn(application, documents));
    return exportRows(application).map((row, index) => {
      const folder = `${row.reference}-${index + 1}-${row.passport_number}`;
      const files = DOCUMENT_KINDS.map((kind) => newest[pathOf(index, kind)])
        .filter(Boolean)
        .map((document) => ({ path: `${folder}/${document.kind}.${FILE_EXTENSIONS[document.file_type]}`, document }));
      return { ...row, folder, files, documents: files.map(({ document }) => document.kind).join(' ') };
    });
  });
  return {
    sheet: toCsv([...EXPORT_COLUMNS, 'folder', 'documents'], travellers),
    folders: travellers.map(({ folder }) => folder),
    files: travellers.flatMap(({ files }) => files),
  };
}
