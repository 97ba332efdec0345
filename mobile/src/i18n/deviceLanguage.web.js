/** Read directly: expo-localization also works out number formats, which would slow a first launch by a tenth. */
export const deviceLanguage = () => navigator.language.split('-')[0];
