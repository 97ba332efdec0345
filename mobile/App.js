import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { startBackgroundWork } from './src/background';
import { CrashBoundary } from './src/components/CrashBoundary';
import { FeedbackHost } from './src/components/FeedbackHost';
import { Icon } from './src/components/Icon';
import { RootNavigator } from './src/navigation/RootNavigator';
import { Launch } from './src/screens/auth/launch';
import { readDevice } from './src/services/launch';
import { queryClient } from './src/services/queryClient';
import { store } from './src/store';
import { colours } from './src/styles/theme';
import { paperTheme } from './src/styles/theme/libraries';

const paperSettings = { icon: ({ name, color, size }) => <Icon name={name} colour={color} size={size} /> };

function Shell({ initialState }) {
  const [ready, setReady] = useState(false);
  const language = useSelector((state) => state.preferences.language);

  useEffect(() => void readDevice().then(() => setReady(true)), []);
  useEffect(() => (ready ? startBackgroundWork() : undefined), [ready]);

  // The key draws everything anew in the other direction. On the web the address keeps the screen.
  return (
    <View key={language} dir={I18nManager.isRTL ? 'rtl' : 'ltr'} style={styles.ground}>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <CrashBoundary>{ready ? <RootNavigator initialState={initialState} /> : <Launch />}</CrashBoundary>
        <FeedbackHost />
      </PaperProvider>
    </View>
  );
}

export default function App({ initialState }) {
  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <StatusBar style="light" />
          <Shell initialState={initialState} />
        </SafeAreaProvider>
      </QueryClientProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1, backgroundColor: colours.muted } });
