import { qatarDate } from '#rules/common/dates.js';
import { exportContent, importContent } from '../services/imports/index.js';
import { CSV_TYPE } from '../utils/csv.js';
import { invalid } from '../utils/errors.js';

export const importInto =
  (section) =>
  ({ file, query }) => {
    if (!file) throw invalid({ file: 'required' });
    return importContent({
      section,
      path: file.path,
      previewed: query.previewed,
      dryRun: ['1', 'true'].includes(query.dry_run),
    });
  };

export const exportFrom = (section) => async (_input, response) => {
  const bytes = await exportContent(section);
  response
    .attachment(`${section}-${qatarDate(new Date())}.csv`)
    .type(CSV_TYPE)
    .end(bytes);
};
