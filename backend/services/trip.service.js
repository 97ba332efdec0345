import { reorder } from '#rules/plan/order.js';
import { planItemSchema, tripSchema } from '#rules/plan/schemas.js';
import { inScope, query } from '../database/queries.js';
import { PlanItem, Trip } from '../models/trip.model.js';
import { notFound } from '../utils/errors.js';
import { ownRecords } from './ownRecords.service.js';

export const trips = ownRecords({ section: 'trips', schema: tripSchema });

export const planItems = ownRecords({
  section: 'plan-items',
  schema: planItemSchema,
  async prepare({ trip_id, day, position }, { userId }) {
    if (!(await Trip.count({ where: { id: trip_id, user_id: userId } }))) throw notFound('trip');
    return { position: position ?? ((await PlanItem.max('position', { where: { trip_id, day } })) ?? -1) + 1 };
  },
});

export const orderDay = (userId, tripId, day, ids) =>
  inScope(userId, async () => {
    await trips.find(userId, tripId);
    const items = await PlanItem.findAll({
      where: { trip_id: tripId, day },
      attributes: ['id', 'position'],
      raw: true,
    });
    await query(
      `UPDATE plan_items SET position = moved.position
       FROM json_to_recordset($1) AS moved (id uuid, position integer) WHERE plan_items.id = moved.id`,
      [JSON.stringify(reorder(items, ids))],
    );
  });
