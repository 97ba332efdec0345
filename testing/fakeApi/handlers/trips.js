import { nextPosition, reorder } from '../../../rules/plan/order.js';
import { dayOrderSchema, planItemSchema, tripSchema } from '../../../rules/plan/schemas.js';
import { drop, ownRow, put, rowsOf, valid } from '../state.js';
import { ownRecordHandlers } from './ownRecords.js';

const itemsOf = (state, tripId) => rowsOf(state, 'plan-items').filter((item) => item.trip_id === tripId);
const itemsOn = (state, tripId, day) => itemsOf(state, tripId).filter((item) => item.day === day);

export default {
  ...ownRecordHandlers({
    section: 'trips',
    schema: tripSchema,
    beforeRemove: (trip, { state }) => itemsOf(state, trip.id).forEach((item) => drop(state, 'plan-items', item.id)),
  }),
  ...ownRecordHandlers({
    section: 'plan-items',
    schema: planItemSchema,
    prepare({ trip_id, day, position }, { state, user }) {
      ownRow(state, 'trips', user, trip_id);
      return { position: position ?? nextPosition(itemsOn(state, trip_id, day)) };
    },
  }),
  'visitor PUT /trips/:id/days/:day/order'({ state, user, params, body }) {
    const { ids } = valid(dayOrderSchema, body);
    ownRow(state, 'trips', user, params.id);
    for (const moved of reorder(itemsOn(state, params.id, params.day), ids)) put(state, 'plan-items', moved);
  },
};
