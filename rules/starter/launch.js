// The starter content that the emergency calls and Home show, and so the only part that the app loads at launch.
import { EMERGENCY_SERVICES } from './emergency.data.js';
import { entryRules } from './entryRules.data.js';
import { UPDATES } from './updates.data.js';

export const LAUNCH_STARTER = {
  emergency: () => EMERGENCY_SERVICES.map((service) => ({ ...service, station_place_ids: [] })),
  updates: () => UPDATES,
  'entry-rules': entryRules,
};
