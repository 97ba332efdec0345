import countries from 'i18n-iso-countries/index.js';

export const STATELESS = 'XX';

/** ISO 3166 alpha-2, with XK for Kosovo. */
export const COUNTRIES = Object.keys(countries.getAlpha2Codes());
export const NATIONALITIES = [...COUNTRIES, STATELESS];
export const LANGUAGES = ['en', 'ar'];

export const FOREIGN_COUNTRIES = COUNTRIES.filter((code) => code !== 'QA');
