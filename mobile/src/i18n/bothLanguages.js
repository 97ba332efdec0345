import { t } from './index';

/** A string in English and in Arabic, for showing to someone who may read only one. */
export const inBothLanguages = (key) => ({ en: t(key, { lng: 'en' }), ar: t(key, { lng: 'ar' }) });
