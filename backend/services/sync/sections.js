import {
  Embassy,
  EmergencyService,
  Note,
  OfficialUpdate,
  Place,
  RideProvider,
  SimOffer,
} from '#backend/models/content.model.js';
import { Expense } from '#backend/models/expense.model.js';
import { PermitApplication, withEvents } from '#backend/models/permit.model.js';
import { TransitPart } from '#backend/models/transit.model.js';
import { PlanItem, Trip } from '#backend/models/trip.model.js';

/**
 * What each section syncs. `shownWhen` names a boolean column: other rows count as deleted.
 * `present` turns a page of rows into the items that are sent, and `store` turns an item back into a row.
 */
export const SECTIONS = {
  places: { model: Place },
  emergency: { model: EmergencyService },
  rides: { model: RideProvider },
  'sim-offers': { model: SimOffer },
  updates: { model: OfficialUpdate, shownWhen: 'released' },
  embassies: { model: Embassy },
  notes: { model: Note },

  transit: {
    model: TransitPart,
    pageSize: 50,
    store: ({ id, feed, ...data }) => ({ id, feed, data }),
    present: (rows) => rows.map(({ data, ...row }) => ({ ...data, ...row })),
  },

  permits: { model: PermitApplication, present: withEvents },

  trips: { model: Trip },
  'plan-items': { model: PlanItem },
  expenses: { model: Expense },
};
