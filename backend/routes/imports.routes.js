import { choice, record, verbatim } from '#rules/common/fields.js';
import { IMPORT_MEGABYTES, IMPORT_SECTIONS } from '#rules/content/imports.js';
import { exportFrom, importInto } from '../controllers/imports.controller.js';

export default IMPORT_SECTIONS.flatMap((section) => [
  {
    method: 'post',
    path: `/editor/import/${section}`,
    access: 'editor',
    summary: `Import ${section} from CSV${section === 'places' ? ' or Overpass JSON' : ''}, or preview it`,
    query: record({ dry_run: choice(['0', '1', 'false', 'true']), previewed: verbatim(100) }),
    upload: { field: 'file', megabytes: IMPORT_MEGABYTES, toDisk: true },
    repeatable: true,
    handle: importInto(section),
  },
  {
    method: 'get',
    path: `/editor/export/${section}`,
    access: 'editor',
    summary: `All ${section}, as CSV that can be imported again`,
    produces: 'text/csv',
    handle: exportFrom(section),
  },
]);
