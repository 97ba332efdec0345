import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { isWebAddress } from '@visitor-companion/rules/common/fields.js';
import { hostOf } from '@visitor-companion/rules/places/links.js';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { EmptyState, Loading } from '#components/StateViews';
import { useText } from '#hooks/useText';
import { colours } from '#styles/theme';

// Payment forms are built in `about:` frames.
const mayLoad = ({ url }) => isWebAddress(url) || url.startsWith('about:');
const Cover = ({ children }) => <View style={[StyleSheet.absoluteFill, styles.cover]}>{children}</View>;

/** Another company's page. It is given the address alone: no header, script or way to send the app a message. */
export function Page({ url }) {
  const t = useText();
  const navigation = useNavigation();
  const view = useRef();
  const [{ url: current, canGoBack }, setHistory] = useState({ url });
  useLayoutEffect(() => navigation.setOptions({ title: hostOf(current) }), [navigation, current]);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (canGoBack) view.current.goBack();
        return Boolean(canGoBack);
      });
      return () => subscription.remove();
    }, [canGoBack]),
  );

  return (
    <WebView
      ref={view}
      testID="web-page"
      source={{ uri: url }}
      // An address outside this list would be handed to the system without `mayLoad` being asked.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={mayLoad}
      onNavigationStateChange={setHistory}
      allowsBackForwardNavigationGestures
      startInLoadingState
      renderLoading={() => (
        <Cover>
          <Loading />
        </Cover>
      )}
      renderError={() => (
        <Cover>
          <EmptyState
            icon="cloud-off-outline"
            title={t('places.pageFailed')}
            action={{ label: t('common.tryAgain'), onPress: () => view.current.reload() }}
          />
        </Cover>
      )}
    />
  );
}

const styles = StyleSheet.create({ cover: { backgroundColor: colours.page } });
