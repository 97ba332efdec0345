// The steps of a guide to what to do, as editors write them.
import { choice, list, record, text } from '../common/fields.js';

/** What a step's button can do. */
export const STEP_ACTIONS = [
  ...['call_ambulance', 'call_police', 'health_line', 'government_line'],
  ...['where_i_am', 'where_to_go', 'police_station', 'pharmacy', 'phrases', 'medical_cards'],
  ...['embassy', 'permit', 'entry_rule', 'connect', 'devices'],
];

export const MOST_STEPS = 12;

const step = record({ text_en: text(600).required(), text_ar: text(600), action: choice(STEP_ACTIONS) }).required();

export const stepsField = () => list(step, MOST_STEPS).min(1).required().meta({ format: 'steps' });
