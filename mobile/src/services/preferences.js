import { LANGUAGES } from '@visitor-companion/rules/common/countries.js';
import { reloadAppAsync } from 'expo';
import { i18n } from '#i18n';
import { deviceLanguage } from '#i18n/deviceLanguage';
import { applyDirection } from '#i18n/direction';
import { store } from '#store';
import { preferencesChanged } from '#store/preferencesSlice';
import { storedRecord } from './storage/records';

const spoken = (code) => LANGUAGES.find((language) => language === code);
const stored = storedRecord('preferences');
const reloadedFor = storedRecord('reloaded-for-language');

export const chosenLanguage = () => store.getState().preferences.language;

export async function savePreferences(changes) {
  store.dispatch(preferencesChanged(changes));
  await stored.write(store.getState().preferences);
}

/** Android starts left to right even on an Arabic phone. One reload a language, so that one that fails cannot loop. */
async function layOutFor(language) {
  if (!applyDirection(language) || (await reloadedFor.read()) === language) return;
  await reloadedFor.write(language);
  await reloadAppAsync('The language reads the other way');
}

export async function loadPreferences() {
  const saved = await stored.read();
  const language = spoken(saved?.language) ?? spoken(deviceLanguage()) ?? 'en';
  await i18n.changeLanguage(language);
  const layingOut = layOutFor(language);
  store.dispatch(preferencesChanged({ ...saved, language }));
  await layingOut;
}

/** On a phone this reloads the app, since direction changes only at a load. */
export async function chooseLanguage(language) {
  await stored.write({ ...store.getState().preferences, language });
  await layOutFor(language);
  store.dispatch(preferencesChanged({ language }));
  await i18n.changeLanguage(language);
}
