import { itemsOf, itemsOn } from '#rules/plan/days.js';
import { nextPosition, reorder } from '#rules/plan/order.js';
import { dayOrderSchema, planItemSchema, tripSchema } from '#rules/plan/schemas.js';
import { drop, ownRow, put, rowsOf, valid } from '../state.js';
import { ownRecordHandlers } from './ownRecords.js';

const allItems = (state) => rowsOf(state, 'plan-items');

export default {
  ...ownRecordHandlers({
    section: 'trips',
    schema: tripSchema,
    beforeRemove: (trip, { state }) =>
      itemsOf(allItems(state), trip.id).forEach((item) => drop(state, 'plan-items', item.id)),
  }),
  ...ownRecordHandlers({
    section: 'plan-items',
    schema: planItemSchema,
    prepare({ trip_id, day, position }, { state, user }) {
      ownRow(state, 'trips', user, trip_id);
      return { position: position ?? nextPosition(itemsOn(allItems(state), trip_id, day)) };
    },
  }),
  'visitor PUT /trips/:id/days/:day/order'({ state, user, params, body }) {
    const { ids } = valid(dayOrderSchema, body);
    ownRow(state, 'trips', user, params.id);
    for (const moved of reorder(itemsOn(allItems(state), params.id, params.day), ids)) put(state, 'plan-items', moved);
  },
};
