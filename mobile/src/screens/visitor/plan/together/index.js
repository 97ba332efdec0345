export { planAsPage } from '@visitor-companion/rules/plan/asPage.js';
export { printPage } from '#services/print';
export { JoinTrip } from './JoinTrip';
export { Together } from './Together';
