import { createRequire } from 'node:module';
import { createInstance } from 'i18next';

// The app's package is not marked as a module, so Playwright can require its files but not import them.
const require = createRequire(import.meta.url);
const { toResources } = require('../../mobile/src/i18n/resources.js');
const { VISITOR_STRINGS } = require('../../mobile/src/i18n/strings/index.js');

/** The app's own `t` for a language. `consoleTables` are names of files in `strings/editor/`. */
export function wordsIn(language, ...consoleTables) {
  const more = consoleTables.map((name) => require(`../../mobile/src/i18n/strings/editor/${name}.js`).default);
  const i18n = createInstance();
  i18n.init({ lng: language, initAsync: false, resources: {}, interpolation: { escapeValue: false } });
  for (const table of [...VISITOR_STRINGS, ...more])
    i18n.addResourceBundle(language, 'translation', toResources(table)[language], true);
  return i18n.t;
}

const escape = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Matches words that begin with `text`, up to its first placeholder. */
export const starting = (text) => new RegExp(`^${escape(text.split('{{')[0])}`);
