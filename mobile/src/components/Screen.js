import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, useRef, useState } from 'react';
import { FlatList, KeyboardAvoidingView, Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { colours, size, space } from '#styles/theme';
import { AccountBanner, OfflineBanner } from './Banners';
import { Button } from './Button';
import { Loading } from './StateViews';

const ON_WEB = Platform.OS === 'web';

/** True inside a screen declared as `emergency`. Its offline banner goes at the foot, so that the calls keep still. */
export const InEmergency = createContext(false);

/** Pull to refresh on a phone. A browser has no such gesture, so it gets a button at the end. */
function useRefresh(onRefresh) {
  const t = useText();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return {};
  if (ON_WEB)
    return {
      button: (
        <Button kind="text" small icon="refresh" onPress={onRefresh}>
          {t('common.refresh')}
        </Button>
      ),
    };
  async function refresh() {
    setRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setRefreshing(false);
  }
  return {
    control: (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        colors={[colours.accent]}
        tintColor={colours.accent}
      />
    ),
  };
}

/** Keeps its content clear of the keyboard, wherever on the screen it starts. */
function AboveKeyboard({ children }) {
  const frame = useRef();
  const [top, setTop] = useState(0);
  if (ON_WEB) return <View style={layout.fill}>{children}</View>;
  return (
    <View ref={frame} style={layout.fill} onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={layout.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * The frame of every screen: banners, then content that scrolls clear of the keyboard and the home bar.
 *
 *   top, footer   stay in view above and below the content; `floating` is a FloatingButton
 *   list          props for a FlatList, which then holds the content, with `children` as its header
 *   fixed         the content fills the frame and scrolls by itself
 *   bare          no padding;  loading: a spinner in place of the content;  onRefresh: returns a promise
 */
export function Screen({
  top,
  footer,
  floating,
  list,
  fixed,
  bare,
  loading,
  onRefresh,
  scrollRef,
  accountBanner = true,
  style,
  children,
}) {
  const insets = useSafeAreaInsets();
  const homeBar = use(BottomTabBarHeightContext) ? 0 : insets.bottom;
  const emergency = use(InEmergency);
  const refresh = useRefresh(onRefresh);
  const clearance = (footer ? 0 : homeBar) + (floating ? size.button + space.xxxl + space.sm : bare ? 0 : space.lg);
  const scrolling = {
    ref: scrollRef,
    refreshControl: refresh.control,
    keyboardShouldPersistTaps: 'handled',
    // So that a keyboard can scroll a page that has no control in it.
    tabIndex: ON_WEB ? 0 : undefined,
    contentContainerStyle: [styles.content, !bare && layout.padded, { paddingBottom: clearance }],
  };

  function content() {
    if (loading) return <Loading />;
    if (fixed) return children;
    if (!list)
      return (
        <ScrollView {...scrolling}>
          {children}
          {refresh.button}
        </ScrollView>
      );
    const header = children ? <View style={layout.stack}>{children}</View> : null;
    return <FlatList {...scrolling} ListHeaderComponent={header} ListFooterComponent={refresh.button} {...list} />;
  }

  return (
    <View style={[styles.page, style]}>
      {!emergency && <OfflineBanner />}
      {!emergency && accountBanner && <AccountBanner />}
      <AboveKeyboard>
        {top}
        <View style={layout.fill}>
          {content()}
          {floating && <View style={[styles.floating, { bottom: (footer ? 0 : homeBar) + space.lg }]}>{floating}</View>}
        </View>
        {emergency && <OfflineBanner homeBar={footer ? 0 : homeBar} />}
        {footer && !loading && <View style={[styles.footer, { paddingBottom: homeBar + space.md }]}>{footer}</View>}
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  content: { flexGrow: 1 },
  floating: { position: 'absolute', end: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: colours.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colours.line,
  },
});
