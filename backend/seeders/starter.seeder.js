import { STARTER } from '#rules/starter/index.js';
import { inScope, query } from '../database/queries.js';
import { COLLECTIONS } from '../services/sync/collections.js';

/** Loads each collection's starter content once in a database's life, so that what editors change or delete stays so. */
export async function seedStarterContent() {
  for (const [collection, items] of Object.entries(STARTER)) {
    const { model, store = (item) => item } = COLLECTIONS[collection];
    await inScope(collection, async () => {
      const [first] = await query('INSERT INTO seeded VALUES ($1) ON CONFLICT DO NOTHING RETURNING 1', [collection]);
      if (first) await model.bulkCreate(items().map(store), { returning: false });
    });
  }
}
