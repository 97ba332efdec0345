/** expo-localization would also work out number formats, which is a tenth of a first launch. */
export const deviceLanguage = () => navigator.language.split('-')[0];
