import { defineModel } from '../database/models.js';
import { DATE, DECIMAL, INSTANT, JSONB, synced, TEXT, UUID } from './columns.js';

export const Expense = defineModel(
  'expenses',
  synced({
    user_id: UUID,
    amount: DECIMAL,
    currency: TEXT,
    rate_to_qar: DECIMAL,
    category: TEXT,
    spent_on: DATE,
    note: TEXT,
    sim_offer_id: UUID,
    sim_terms: JSONB,
    created_at: INSTANT,
  }),
);
