import * as Linking from 'expo-linking';

/** Resolves to whether something took the address. */
export const openUrl = (url) =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );
