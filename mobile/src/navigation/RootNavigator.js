import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useDeferredValue, useEffect, useState } from 'react';
import { I18nManager } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { Icon } from '#components/Icon';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { addStrings } from '#i18n';
import { homeTables } from '#i18n/stringTables';
import { SignIn, Welcome } from '#screens/auth/signIn';
import { dismissToast } from '#services/feedback';
import { navigationRef } from '#services/navigationRef';
import { navigationTheme, paperTheme } from '#styles/theme/libraries';
import { AppHeader } from './AppHeader';
import { linking } from './linking';
import { screenComponent } from './screenComponent';
import { SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';

addStrings(...homeTables());

const Stack = createNativeStackNavigator();
const STACKED = SCREENS.filter((screen) => !screen.tab).map((screen) => ({
  ...screen,
  component: screenComponent(screen),
}));
const Editor = screenComponent({ load: () => import('./EditorNavigator'), signedIn: true });
const NO_HEADER = { headerShown: false };
const paperSettings = { icon: ({ name, color, size }) => <Icon name={name} colour={color} size={size} /> };

/** Also true on a screen that was opened from an emergency one, such as a hospital's map. */
const inEmergency = () =>
  navigationRef.getRootState().routes.some(({ name }) => STACKED.find((screen) => screen.name === name)?.emergency);

/** Welcome stands where the tabs will be, until the visitor signs in or continues as a guest. */
function Start() {
  const welcomed = useSelector((state) => state.preferences.welcomed);
  const { user } = useSession();
  // When a link opens another screen, that one is drawn first and Home behind it in a later render.
  const drawn = useDeferredValue(true, useIsFocused());
  if (!drawn) return null;
  return welcomed || user ? <TabNavigator /> : <Welcome />;
}

export const RootNavigator = memo(function RootNavigator({ initialState, onReady }) {
  const t = useText();
  const { expired } = useSession();
  // Kept from the first render: NavigationContainer restarts if `initialState` goes while it waits for the opening link.
  const [firstState] = useState(initialState);
  const [route, setRoute] = useState();
  const noteRoute = () => {
    const { routes, index } = navigationRef.getRootState();
    setRoute(routes[index].name);
  };
  const ready = Boolean(route);

  useEffect(() => {
    if (expired && ready && !inEmergency()) navigationRef.navigate('SignIn');
  }, [expired, ready]);
  // A toast from the screen before could lie over the calls.
  useEffect(() => {
    if (route === 'Emergency') dismissToast();
  }, [route]);

  return (
    <PaperProvider theme={paperTheme} settings={paperSettings}>
      <NavigationContainer
        ref={navigationRef}
        initialState={firstState}
        linking={linking}
        theme={navigationTheme}
        direction={I18nManager.isRTL ? 'rtl' : 'ltr'}
        documentTitle={{ formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' – ') }}
        onReady={() => {
          noteRoute();
          onReady();
        }}
        onStateChange={noteRoute}
      >
        <Stack.Navigator screenOptions={{ header: (props) => <AppHeader {...props} /> }}>
          <Stack.Screen name="Tabs" component={Start} options={NO_HEADER} />
          <Stack.Screen name="SignIn" component={SignIn} options={{ title: t('auth.signIn') }} />
          <Stack.Screen name="Editor" component={Editor} options={NO_HEADER} />
          {STACKED.map(({ name, title, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={{ title: t(title), ...options }} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </PaperProvider>
  );
});
