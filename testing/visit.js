import { aDocument, aPdf, aPermitFor } from './permits.js';
import { aDraft, anExpense, aPlanItem, aTrip } from './samples.js';
import { OWN_COLLECTIONS } from '#rules/sync/records.js';

export const SMALL_PDF = Buffer.from(aPdf().bytes);

/** The writes of one visit, in order, each `[who, method, path, body, options]`: a plan, an expense and an approved permit. */
export function visitWrites() {
  const [trip, expense, draft] = [aTrip(), anExpense({ rate_to_qar: '3.640000000000000001' }), aDraft()];
  const status = `/editor/permits/${draft.id}/status`;
  const form = { state: 'approved', ...aPermitFor(draft.id) };
  const writes = [
    ['visitor', 'post', '/trips', trip],
    ['visitor', 'post', '/plan-items', aPlanItem(trip, { note: 'عشاء, "late"\n\\' })],
    ['visitor', 'post', '/expenses', expense],
    ['visitor', 'put', `/expenses/${expense.id}`, { amount: '80' }],
    ['visitor', 'post', '/permit/drafts', draft],
    ['visitor', 'post', '/permit/documents', undefined, { form: aDocument(draft) }],
    ['visitor', 'post', '/permit/submit', { id: draft.id }],
    ['editor', 'post', status, { state: 'under_review' }],
    ['editor', 'post', status, undefined, { form }],
  ];
  return { writes, permitId: draft.id };
}

/** Makes those writes, and resolves to the permit's id. */
export async function makeVisit(people) {
  const { writes, permitId } = visitWrites();
  for (const [who, method, ...call] of writes) {
    const { status, body } = await people[who][method](...call);
    if (status !== 200) throw new Error(`${call[0]}: ${status} ${JSON.stringify(body)}`);
  }
  return permitId;
}

export async function recordsOf(visitor) {
  const collections = await Promise.all(
    OWN_COLLECTIONS.map(async (collection) => [collection, (await visitor.get(`/sync/${collection}`)).body.items]),
  );
  return Object.fromEntries(collections);
}
