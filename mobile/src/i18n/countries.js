// Hermes has no Intl.DisplayNames.
import { STATELESS } from '@visitor-companion/rules/common/countries.js';
import { countryNames, countryNamesIn } from '@visitor-companion/rules/search/countries.js';
import { i18n, t } from './index';

/** What may be chosen beside the countries. */
const OTHERS = { [STATELESS]: 'common.stateless', GCC: 'entry.groups.GCC', TRANSIT: 'entry.groups.TRANSIT' };

export const countryName = (code) => (OTHERS[code] ? t(OTHERS[code]) : countryNamesIn(i18n.language, code)[0]);

/** Options for a SelectField, by name, that can be searched in either language. */
export const countryOptions = (codes) =>
  codes
    .map((code) => ({ value: code, label: countryName(code), names: countryNames(code), about: [code] }))
    .sort((a, b) => a.label.localeCompare(b.label, i18n.language));
