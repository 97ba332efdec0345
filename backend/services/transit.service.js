import { compareText } from '#rules/common/text.js';
import { headId } from '#rules/transit/format.js';
import { inScope, query } from '../database/queries.js';
import { TransitPart } from '../models/transit.model.js';
import { notFound } from '../utils/errors.js';

function describeFeed({ feed, updated_at, data: { estimated = false, week = null, stops, lines, suspended = [] } }) {
  const described = lines.map((line) => ({ ...line, suspended: suspended.includes(line.id) }));
  return { name: feed, estimated, week, updated_at, stops, lines: described };
}

export async function listFeeds() {
  const heads = await query('SELECT feed, updated_at, data FROM transit_parts WHERE id = feed || $1', [headId('')]);
  return heads.map(describeFeed).sort((a, b) => compareText(a.name, b.name));
}

export const removeFeed = (name) =>
  inScope('transit', async () => {
    if (!(await TransitPart.destroy({ where: { feed: name } }))) throw notFound('feed');
  });

export const setSuspended = (name, lineId, isSuspended) =>
  inScope('transit', async () => {
    const head = await TransitPart.findByPk(headId(name));
    if (!head) throw notFound('feed');
    if (!head.data.lines.some(({ id }) => id === lineId)) throw notFound('line');
    const others = (head.data.suspended ?? []).filter((id) => id !== lineId);
    await head.update({ data: { ...head.data, suspended: isSuspended ? [...others, lineId].sort() : others } });
    return describeFeed(head);
  });
