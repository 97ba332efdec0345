import { qatarDate } from '#rules/common/dates.js';
import { importFile, importProgress } from '../services/imports/index.js';
import { exportContent } from '../services/imports/records.js';
import { CSV_TYPE } from '../utils/csv.js';
import { invalid } from '../utils/errors.js';

export { IMPORT_KINDS } from '../services/imports/kinds.js';

export const importInto =
  (kind) =>
  ({ file, query: { dry_run, ...options }, body }) => {
    if (!file) throw invalid({ file: 'required' });
    return importFile({ ...options, ...body, kind, path: file.path, dryRun: ['1', 'true'].includes(dry_run) });
  };

export const progress = ({ params, query }) => importProgress({ ...params, ...query });

export const exportFrom = (table) => async (_input, response) => {
  const bytes = await exportContent(table);
  response
    .attachment(`${table}-${qatarDate(new Date())}.csv`)
    .type(CSV_TYPE)
    .end(bytes);
};
