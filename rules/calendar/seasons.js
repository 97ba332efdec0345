/** The hours, in minutes, when the open air is best avoided from May to September. */
export const MIDDAY_HEAT = [10 * 60, 16 * 60];

export const isSummer = (day) => day.slice(5, 7) >= '05' && day.slice(5, 7) <= '09';
