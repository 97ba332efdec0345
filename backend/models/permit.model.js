import { defineModel } from '../database/connection.js';
import { DATE, INSTANT, synced, TEXT, UUID } from './columns.js';

export const PermitApplication = defineModel(
  'permit_applications',
  synced({
    user_id: UUID,
    state: TEXT,
    given_names: TEXT,
    surname: TEXT,
    date_of_birth: DATE,
    nationality: TEXT,
    passport_number: TEXT,
    passport_expiry: DATE,
    arrival_date: DATE,
    departure_date: DATE,
    stay_address: TEXT,
    reason_rejected: TEXT,
    permit_pdf_path: TEXT,
    permit_number: TEXT,
    submitted_at: INSTANT,
    created_at: INSTANT,
  }),
);
