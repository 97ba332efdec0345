import { EMERGENCY_SERVICES } from '../starter/emergency.data.js';

export const SERVICE_KINDS = EMERGENCY_SERVICES.map(({ kind }) => kind);

const isDiallable = (number) => typeof number === 'string' && /^\+?\d{3,15}$/.test(number);

/** The editors' number for a service, or the built-in one where the stored record is missing or damaged. */
export const emergencyNumber = (services, kind) =>
  [...services, ...EMERGENCY_SERVICES].find((service) => service?.kind === kind && isDiallable(service.number)).number;
