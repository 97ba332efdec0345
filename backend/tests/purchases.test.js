import { termsOf } from '#rules/sim/purchases.js';
import { SIM_OFFERS } from '#rules/starter/simOffers.data.js';
import { anExpense } from '#testing/samples.js';
import { query } from '../database/queries.js';
import { loadModules } from '../utils/loadModules.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();
const [basic, go, plus] = SIM_OFFERS;
const termsHeld = async (visitor) => (await visitor.get('/sync/expenses')).body.items.map(({ sim_terms }) => sim_terms);

test('a purchase keeps its terms when the offer is changed or deleted', async () => {
  const [visitor, editor] = [await backend.signIn(), await backend.signInEditor()];
  const { id } = (await visitor.post('/expenses', anExpense({ sim_offer_id: go.id }))).body;
  await query('UPDATE sim_offers SET validity_days = 2 WHERE id = $1', [go.id]);
  await visitor.put(`/expenses/${id}`, { note: 'At the airport' });
  expect((await editor.delete(`/editor/sim-offers/${go.id}`)).status).toBeLessThan(300);
  expect(await termsHeld(visitor)).toEqual([termsOf(go)]);

  await visitor.put(`/expenses/${id}`, { sim_offer_id: plus.id });
  expect(await termsHeld(visitor)).toEqual([termsOf(plus)]);
  await visitor.put(`/expenses/${id}`, { sim_offer_id: null });
  expect(await termsHeld(visitor)).toEqual([null]);
});

test('the terms that a visitor saw offline stand, though the offer has moved on', async () => {
  const visitor = await backend.signIn();
  const sim_terms = { ...termsOf(plus), validity_days: 3 };
  await visitor.post('/expenses', anExpense({ sim_offer_id: plus.id, sim_terms }));
  expect(await termsHeld(visitor)).toEqual([sim_terms]);
});

test('a purchase from before terms were kept gets them, and phones are told', async () => {
  const visitor = await backend.signIn();
  await visitor.post('/expenses', anExpense({ sim_offer_id: basic.id }));
  const { cursor } = (await visitor.get('/sync/expenses')).body;
  const migration = (await loadModules('migrations', '.migration.js')).find(({ name }) => /purchase-terms/.test(name));
  await query(`DO $undo$ BEGIN
    DROP FUNCTION fill_sim_terms CASCADE;
    ALTER TABLE expenses DROP sim_terms;
    ALTER TABLE trips DROP planned_from;
    EXECUTE $migration$ ${migration.exports.sql} $migration$;
  END $undo$`);
  expect((await visitor.get(`/sync/expenses?since=${cursor}`)).body.items).toMatchObject([
    { sim_terms: termsOf(basic) },
  ]);
});
