import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { toResources } from './resources';
import { laterTables, launchTables } from './stringTables';

export const i18n = createInstance();

i18n
  .use(initReactI18next)
  .init({ lng: 'en', fallbackLng: 'en', initAsync: false, resources: {}, interpolation: { escapeValue: false } });

/** The launch screen's tables are added here. Each navigator adds those of its screens when it loads. */
export function addStrings(...tables) {
  for (const table of tables) {
    for (const [language, strings] of Object.entries(toResources(table)))
      i18n.addResourceBundle(language, 'translation', strings, true, true, { skipCopy: true });
  }
}

addStrings(...launchTables());

let later;

/** Resolves once every visitor's string is there. After a failure, the next call tries again. */
export const addLaterStrings = () =>
  (later ??= laterTables().then(
    (tables) => addStrings(...tables),
    (error) => {
      later = undefined;
      throw error;
    },
  ));

/** For code outside a component. Components use `useText`, which redraws them when the language changes. */
export const t = (key, values) => i18n.t(key, values);

/** The words for an error code, or for a failure that has one. */
export const errorText = (error, values) => t([`errors.${error?.code ?? error}`, 'errors.unexpected'], values);
