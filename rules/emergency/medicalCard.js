import { line, phone, record, text } from '../common/fields.js';

export const MEDICAL_FACTS = ['allergies', 'medicines', 'conditions'];

export const medicalCardSchema = record({
  name: line(100),
  allergies: text(1000),
  medicines: text(1000),
  conditions: text(1000),
  contact_name: line(100),
  contact_phone: phone(),
});

export const isBlankCard = (card) => !Object.values(card ?? {}).some(Boolean);
