import { date } from '#rules/common/fields.js';
import { dayOrderSchema, planItemSchema, tripSchema } from '#rules/plan/schemas.js';
import { orderDay, planItems, trips } from '../services/trip.service.js';
import { idParams, ownRecordRoutes } from './ownRecords.js';

export default [
  ...ownRecordRoutes({ section: 'trips', noun: 'a trip', schema: tripSchema, records: trips }),
  ...ownRecordRoutes({ section: 'plan-items', noun: 'a plan item', schema: planItemSchema, records: planItems }),
  {
    method: 'put',
    path: '/trips/:id/days/:day/order',
    access: 'visitor',
    summary: "Put a day's items in this order",
    status: 204,
    params: idParams.shape({ day: date().required() }),
    body: dayOrderSchema,
    handle: ({ user, params, body }) => orderDay(user.id, params.id, params.day, body.ids),
  },
];
