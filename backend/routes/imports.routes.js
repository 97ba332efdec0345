import { choice, line, record, verbatim } from '#rules/common/fields.js';
import { EXPORT_TYPES, IMPORT_TABLES } from '#rules/content/imports.js';
import { exportFrom, IMPORT_KINDS, importInto, progress } from '../controllers/imports.controller.js';

const importRoute = ([kind, { from, megabytes, options }]) => ({
  method: 'post',
  path: `/editor/import/${kind}`,
  summary: `Import ${kind} from ${from}, or preview it`,
  query: options.omit(['name']).shape({ dry_run: choice(['0', '1', 'false', 'true']), previewed: verbatim(100) }),
  body: options.fields.name && options.pick(['name']),
  upload: { field: 'file', megabytes, toDisk: true },
  repeatable: true,
  handle: importInto(kind),
});

const exportRoute = (table) => ({
  method: 'get',
  path: `/editor/export/${table}`,
  summary: `All ${table}, as CSV or an Excel workbook that can be imported again`,
  query: record({ format: choice(Object.keys(EXPORT_TYPES)) }),
  produces: 'text/csv',
  handle: exportFrom(table),
});

export default [
  ...Object.entries(IMPORT_KINDS).map(importRoute),
  ...IMPORT_TABLES.map(exportRoute),
  {
    method: 'get',
    path: '/editor/import/:kind/progress',
    summary: 'How far an import has come',
    params: record({ kind: choice(Object.keys(IMPORT_KINDS)).required() }),
    query: record({ name: line(40, { letters: 'lower' }) }),
    handle: progress,
  },
].map((route) => ({ access: 'editor', ...route }));
