// Hermes has no Intl.DisplayNames.
import { STATELESS } from '@visitor-companion/rules/common/countries.js';
import ar from 'i18n-iso-countries/langs/ar.json';
import en from 'i18n-iso-countries/langs/en.json';
import { i18n, t } from './index';

const namesIn = (language, code) => [{ en, ar }[language].countries[code] ?? code].flat();

export const countryName = (code) => (code === STATELESS ? t('common.stateless') : namesIn(i18n.language, code)[0]);

/** Options for a SelectField, by name, that can be searched in either language. */
export const countryOptions = (codes) =>
  codes
    .map((code) => ({
      value: code,
      label: countryName(code),
      keywords: [...namesIn('en', code), ...namesIn('ar', code)].join(' '),
    }))
    .sort((a, b) => a.label.localeCompare(b.label, i18n.language));
