import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { Dimensions, I18nManager, StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { CrashScreen } from './src/components/CrashScreen';
import { FeedbackHost } from './src/components/FeedbackHost';
import { RootNavigator } from './src/navigation/RootNavigator';
import { Launch } from './src/screens/auth/launch';
import { useLaunch } from './src/screens/auth/launch/hooks/useLaunch';
import { queryClient } from './src/services/queryClient';
import { store } from './src/store';
import { layout } from './src/styles/layout';
import { colours } from './src/styles/theme';

const AT_EMERGENCY = { routes: [{ name: 'Tabs' }, { name: 'Emergency' }] };
// SafeAreaProvider draws nothing until it has metrics, and a browser reports none before the first frame.
const METRICS = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, ...Dimensions.get('window') },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function Shell({ initialState }) {
  const language = useSelector((state) => state.preferences.language);
  const { cover, opening, onOpened } = useLaunch();
  // In landscape, clear of the notch and the system's buttons. Both sides alike, since Arabic swaps left and right.
  const { left, right } = useSafeAreaInsets();

  // A new language remounts the app in its direction. On the web, the address brings the same screen back.
  return (
    <View key={language} dir={I18nManager.isRTL ? 'rtl' : 'ltr'} style={styles.ground}>
      <View testID="between-insets" style={[layout.fill, { marginHorizontal: Math.max(left, right) }]}>
        {opening && (
          <View aria-hidden={Boolean(cover)} style={layout.fill}>
            <ErrorBoundary FallbackComponent={CrashScreen} onError={onOpened}>
              <RootNavigator
                initialState={cover && opening === 'emergency' ? AT_EMERGENCY : initialState}
                onReady={onOpened}
              />
            </ErrorBoundary>
          </View>
        )}
        {cover && <Launch {...cover} />}
        <FeedbackHost />
      </View>
    </View>
  );
}

export default function App({ initialState }) {
  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={METRICS}>
          <StatusBar style="light" />
          <Shell initialState={initialState} />
        </SafeAreaProvider>
      </QueryClientProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1, backgroundColor: colours.muted } });
