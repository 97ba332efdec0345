import { defineModel } from '../database/models.js';
import { DATE, INTEGER, synced, TEXT, UUID } from './columns.js';

export const Trip = defineModel(
  'trips',
  synced({ user_id: UUID, start_date: DATE, end_date: DATE, planned_from: DATE }),
);

export const PlanItem = defineModel(
  'plan_items',
  synced({
    user_id: UUID,
    trip_id: UUID,
    day: DATE,
    position: INTEGER,
    place_id: UUID,
    place_name_en: TEXT,
    place_name_ar: TEXT,
    note: TEXT,
    time: TEXT,
    stay_minutes: INTEGER,
  }),
);
