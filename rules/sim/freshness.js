import { daysBetween } from '../common/dates.js';

export const STALE_DAYS = 90;

/** Whether an offer's price was last checked more than `STALE_DAYS` before `today`, or never. */
export const isStale = (offer, today) => !offer.checked_on || daysBetween(offer.checked_on, today) > STALE_DAYS;
