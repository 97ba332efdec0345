import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { I18nManager, Platform, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useSession } from '../hooks/useSession';
import { useText } from '../hooks/useText';
import { SignIn, Welcome } from '../screens/auth/signIn';
import { navigationRef } from '../services/navigationRef';
import { size } from '../styles/theme';
import { navigationTheme } from '../styles/theme/libraries';
import { AppHeader } from './AppHeader';
import { linking } from './linking';
import { screenComponent } from './screenComponent';
import { SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();
const STACKED = SCREENS.filter((screen) => !screen.tab).map((screen) => ({
  ...screen,
  component: screenComponent(screen),
}));
const Editor = screenComponent({ load: () => import('./EditorNavigator'), signedIn: true });
const NO_HEADER = { headerShown: false };

/** Welcome stands where the tabs will be, until the visitor signs in or continues as a guest. */
function Start() {
  const welcomed = useSelector((state) => state.preferences.welcomed);
  const { user } = useSession();
  return welcomed || user ? <TabNavigator /> : <Welcome />;
}

export function RootNavigator({ initialState }) {
  const t = useText();
  const { expired } = useSession();
  const [route, setRoute] = useState();
  const noteRoute = () => {
    const { routes, index } = navigationRef.getRootState();
    setRoute(routes[index].name);
  };
  const ready = Boolean(route);

  // A 401 leads to sign-in, but never out of an emergency.
  useEffect(() => {
    if (expired && ready && navigationRef.getCurrentRoute().name !== 'Emergency') navigationRef.navigate('SignIn');
  }, [expired, ready]);

  return (
    <View style={[styles.app, Platform.OS === 'web' && route !== 'Editor' && styles.phoneWidth]}>
      <NavigationContainer
        ref={navigationRef}
        initialState={initialState}
        linking={linking}
        theme={navigationTheme}
        direction={I18nManager.isRTL ? 'rtl' : 'ltr'}
        documentTitle={{ formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' – ') }}
        onReady={noteRoute}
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
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, width: '100%', alignSelf: 'center' },
  phoneWidth: { maxWidth: size.phone },
});
