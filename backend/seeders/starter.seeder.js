import { STARTER } from '#rules/starter/index.js';
import { inScope, query } from '../database/queries.js';
import { COLLECTIONS } from '../services/sync/collections.js';
import { revise } from './revise.js';
import { REVISIONS } from './revisions.data.js';

const EDITION = REVISIONS.length + 1;

/**
 * Loads each collection's starter content into a new database, and gives an older one what later editions changed.
 * Each happens once, so that what editors change or delete stays so.
 */
export async function seedStarterContent() {
  for (const [collection, items] of Object.entries(STARTER)) {
    const { model, store = (item) => item } = COLLECTIONS[collection];
    await inScope(collection, async () => {
      const [seeded] = await query('SELECT edition FROM seeded WHERE name = $1', [collection]);
      if (seeded?.edition >= EDITION) return;
      if (seeded) {
        const missed = REVISIONS.slice(seeded.edition - 1).flatMap((revision) => revision[collection] ?? []);
        if (missed.length) await revise(collection, items(), missed);
      } else await model.bulkCreate(items().map(store), { returning: false });
      await query('INSERT INTO seeded VALUES ($1, $2) ON CONFLICT (name) DO UPDATE SET edition = $2', [
        collection,
        EDITION,
      ]);
    });
  }
}
