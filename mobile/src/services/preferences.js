import { LANGUAGES } from '@visitor-companion/rules/common/countries.js';
import { i18n } from '#i18n';
import { deviceLanguage } from '#i18n/deviceLanguage';
import { applyDirection } from '#i18n/direction';
import { store } from '#store';
import { preferencesChanged } from '#store/preferencesSlice';
import { storedRecord } from './storage/records';

const spoken = (code) => LANGUAGES.find((language) => language === code);
const stored = storedRecord('preferences');

export const chosenLanguage = () => store.getState().preferences.language;

export async function savePreferences(changes) {
  store.dispatch(preferencesChanged(changes));
  await stored.write(store.getState().preferences);
}

export async function loadPreferences() {
  const saved = await stored.read();
  const language = spoken(saved?.language) ?? spoken(deviceLanguage()) ?? 'en';
  await i18n.changeLanguage(language);
  applyDirection(language, { reload: false });
  store.dispatch(preferencesChanged({ ...saved, language }));
}

/** On a phone this reloads the app, since direction changes only at a load. */
export async function chooseLanguage(language) {
  await stored.write({ ...store.getState().preferences, language });
  applyDirection(language, { reload: true });
  store.dispatch(preferencesChanged({ language }));
  await i18n.changeLanguage(language);
}
