import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useRef, useState } from 'react';
import { FlatList, KeyboardAvoidingView, Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '#hooks/useWide';
import { layout } from '#styles/layout';
import { colours, space } from '#styles/theme';
import { AccountBanner, OfflineBanner } from './Banners';
import { Loading } from './StateViews';

const ON_WEB = Platform.OS === 'web';

/** True inside a screen declared as `emergency`. Its offline banner goes at the foot, so that the calls keep still. */
export const InEmergency = createContext(false);

/** True in the console, whose tables take the whole window. */
export const FullWidth = createContext(false);

/** Pull to refresh on a phone. A browser has no such gesture, so its header gets a button: see `RefreshButton`. */
function useRefreshControl(onRefresh) {
  const navigation = use(NavigationContext);
  const [refreshing, setRefreshing] = useState(false);
  const latest = useRef();
  const inHeader = ON_WEB && Boolean(onRefresh);
  useEffect(() => {
    latest.current = onRefresh;
  });
  useEffect(() => {
    if (!inHeader) return undefined;
    navigation.setOptions({ onRefresh: () => latest.current() });
    return () => navigation.setOptions({ onRefresh: undefined });
  }, [inHeader, navigation]);
  if (ON_WEB || !onRefresh) return undefined;

  async function refresh() {
    setRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setRefreshing(false);
  }
  return (
    <RefreshControl refreshing={refreshing} onRefresh={refresh} colors={[colours.accent]} tintColor={colours.accent} />
  );
}

const inTwoColumns = ({ renderItem }) => ({
  numColumns: 2,
  columnWrapperStyle: styles.pair,
  renderItem: (row) => <View style={styles.half}>{renderItem(row)}</View>,
});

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
 *   top, footer   stay in view above and below the content; `floating` is a FloatingButton, which covers none of it
 *   wide          a wide window holds two columns: of the list, or of a `Columns`
 *   list          props for a FlatList, which then holds the content, with `children` as its header
 *   fixed         the content fills the frame and scrolls by itself
 *   bare          no padding;  loading: a skeleton in place of the content;  onRefresh: returns a promise
 */
export function Screen({
  top,
  footer,
  floating,
  list,
  fixed,
  bare,
  wide,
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
  const refreshControl = useRefreshControl(onRefresh);
  const twoColumns = useWide() && wide;
  const measure = !use(FullWidth) && (twoColumns ? layout.spread : layout.column);
  const clearance = (footer || floating ? 0 : homeBar) + (bare ? 0 : space.lg);
  const scrolling = {
    ref: scrollRef,
    refreshControl,
    keyboardShouldPersistTaps: 'handled',
    // So that a keyboard can scroll a page that has no control in it.
    tabIndex: ON_WEB ? 0 : undefined,
    contentContainerStyle: [styles.content, measure, !bare && layout.padded, { paddingBottom: clearance }],
  };

  function content() {
    if (loading) return <Loading />;
    if (fixed) return children;
    if (!list) return <ScrollView {...scrolling}>{children}</ScrollView>;
    const header = children ? <View style={layout.stack}>{children}</View> : null;
    const columns = twoColumns && inTwoColumns(list);
    return <FlatList key={twoColumns} {...scrolling} ListHeaderComponent={header} {...list} {...columns} />;
  }

  return (
    <View style={[styles.page, style]}>
      {!emergency && <OfflineBanner />}
      {!emergency && accountBanner && <AccountBanner />}
      <AboveKeyboard>
        {top && <View style={measure}>{top}</View>}
        <View style={layout.fill}>{content()}</View>
        {floating && (
          <View style={[styles.floating, measure, { paddingBottom: (footer ? 0 : homeBar) + space.sm }]}>
            {floating}
          </View>
        )}
        {emergency && <OfflineBanner homeBar={footer ? 0 : homeBar} />}
        {footer && !loading && (
          <View style={styles.foot}>
            <View style={[styles.footer, measure, { paddingBottom: homeBar + space.md }]}>{footer}</View>
          </View>
        )}
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  content: { flexGrow: 1 },
  pair: { justifyContent: 'space-between' },
  half: { width: '49.4%' },
  floating: { alignItems: 'flex-end', paddingHorizontal: space.lg, paddingTop: space.sm },
  foot: { backgroundColor: colours.card, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colours.line },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});
