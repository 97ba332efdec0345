import * as Linking from 'expo-linking';
import { SCREENS } from './screens';
import editorScreens from './screens/editor';

const addresses = (screens) => Object.fromEntries(screens.map(({ name, path, parse }) => [name, { path, parse }]));

export const linking = {
  prefixes: [Linking.createURL('/')],
  config: {
    // A link to any screen has Home behind it.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: addresses(SCREENS.filter((screen) => screen.tab)) },
      SignIn: 'sign-in',
      Editor: { path: 'editor', screens: addresses(editorScreens) },
      ...addresses(SCREENS.filter((screen) => !screen.tab)),
    },
  },
};
