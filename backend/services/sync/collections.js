import { RECORD_TYPES } from '#rules/sync/records.js';
import {
  Embassy,
  EmergencyService,
  EntryRule,
  HelpGuide,
  Holiday,
  Note,
  OfficialUpdate,
  Place,
  RideProvider,
  SimOffer,
} from '#backend/models/content.model.js';
import { asNewRow, inClear, PermitApplication, saveApplication, withEvents } from '#backend/models/permit.model.js';
import { recordModel } from '#backend/models/record.model.js';
import { TransitPart } from '#backend/models/transit.model.js';
import { withMembers } from '../trips/circle.js';

/**
 * What each collection syncs. `shownWhen` names a boolean column: other rows count as deleted.
 * `present(rows, {userId})` turns a page of rows into the items that are sent, and `store` turns an item back into a row.
 * `save(instance, changes)` stands in for the model's `update`.
 * A visitor's record type is listed only where it holds more than its schema.
 */
export const COLLECTIONS = {
  places: { model: Place },
  emergency: { model: EmergencyService },
  rides: { model: RideProvider },
  'sim-offers': { model: SimOffer },
  updates: { model: OfficialUpdate, shownWhen: 'released' },
  embassies: { model: Embassy },
  notes: { model: Note },
  'entry-rules': { model: EntryRule },
  holidays: { model: Holiday },
  'help-guides': { model: HelpGuide },

  transit: {
    model: TransitPart,
    store: ({ id, feed, ...data }) => ({ id, feed, data }),
    present: (rows) => rows.map(({ data, ...row }) => ({ ...data, ...row })),
  },

  trips: { model: recordModel('trips', RECORD_TYPES.trips), present: withMembers },
  permits: {
    model: PermitApplication,
    present: async (rows) => withEvents(await inClear(rows)),
    store: asNewRow,
    save: saveApplication,
  },
};

for (const [name, type] of Object.entries(RECORD_TYPES)) COLLECTIONS[name] ??= { model: recordModel(name, type) };
