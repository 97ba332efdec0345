import { WAITING_STATES } from '#rules/permit/queue.js';
import { PermitApplication } from '#backend/models/permit.model.js';
import { countContent } from './lists.js';

export const overview = async () => ({
  permits_waiting: await PermitApplication.count({ where: { state: WAITING_STATES } }),
  stale_sim_offers: await countContent('sim-offers', 'stale'),
  places_without_hours: await countContent('places', 'no_hours'),
});
