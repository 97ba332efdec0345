import { qatarDate } from '#rules/common/dates.js';
import { EXPORT_TYPES } from '#rules/content/imports.js';
import { importFile, importProgress } from '../services/imports/index.js';
import { exportContent } from '../services/imports/records.js';
import { invalid } from '../utils/errors.js';

export { IMPORT_KINDS } from '../services/imports/kinds.js';

export const importInto =
  (kind) =>
  ({ file, query: { dry_run, ...options }, body }) => {
    if (!file) throw invalid({ file: 'required' });
    return importFile({ ...options, ...body, kind, path: file.path, dryRun: ['1', 'true'].includes(dry_run) });
  };

export const progress = ({ params, query }) => importProgress({ ...params, ...query });

export const exportFrom =
  (table) =>
  async ({ query }, response) => {
    const format = query.format ?? 'csv';
    const bytes = await exportContent(table, format);
    response
      .attachment(`${table}-${qatarDate(new Date())}.${format}`)
      .type(EXPORT_TYPES[format])
      .end(bytes);
  };
