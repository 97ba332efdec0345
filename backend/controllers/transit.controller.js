import * as transit from '../services/transit.service.js';
import { importProgress, importTransit } from '../services/transitImport.service.js';
import { invalid } from '../utils/errors.js';

export function importFeed({ file, query, body }) {
  if (!file) throw invalid({ file: 'required' });
  const dryRun = ['1', 'true'].includes(query.dry_run);
  return importTransit({ path: file.path, name: body.name, week: query.week, dryRun });
}

export const progress = ({ query }) => importProgress(query.name);
export const list = async () => ({ items: await transit.listFeeds() });
export const remove = ({ params }) => transit.removeFeed(params.name);
export const suspend = ({ params, body }) => transit.setSuspended(params.name, body.line_id, body.suspended);
