import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { useWide } from '#hooks/useWide';
import { layout } from '#styles/layout';
import { colours, size, space } from '#styles/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { RefreshButton } from '../RefreshButton';
import { Sheet } from '../Sheet';
import { Spinner } from '../StateViews';
import { Caption, Text } from '../Text';
import { ConsoleMenu } from './ConsoleMenu';

const BAR_HEIGHT = 64;

function Sidebar({ menu }) {
  const t = useText();
  const { user } = useSession();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="complementary" style={styles.sidebar}>
      <View style={[styles.bar, styles.blue, styles.brand, { paddingTop: top, minHeight: BAR_HEIGHT + top }]}>
        <Icon name="compass-rose" size={size.iconLarge} colour={colours.onPrimary} />
        <View style={styles.title}>
          <Text variant="strong" colour={colours.onPrimary}>
            {t('common.appName')}
          </Text>
          <Text variant="caption" colour={colours.onPrimary}>
            {t('editor.title')}
          </Text>
        </View>
      </View>
      <ScrollView contentContainerStyle={styles.menu}>
        <ConsoleMenu {...menu} />
      </ScrollView>
      <Caption numberOfLines={1} style={[styles.account, { marginBottom: bottom }]}>
        {user.email}
      </Caption>
    </View>
  );
}

/** The pages, beside the sidebar where there is room for it. `menu` holds the props of a ConsoleMenu. */
export function ConsoleFrame({ menu, children }) {
  const wide = useWide();
  return (
    <View style={styles.frame}>
      {wide && <Sidebar menu={menu} />}
      <View role="main" style={layout.fill}>
        {children}
      </View>
    </View>
  );
}

function MenuButton({ menu }) {
  const t = useText();
  const [open, setOpen] = useState(false);
  const closing = (work) => (name) => {
    setOpen(false);
    work(name);
  };
  return (
    <>
      <IconButton icon="menu" label={t('editor.menu')} colour={colours.onPrimary} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('editor.title')} onClose={() => setOpen(false)}>
          <ConsoleMenu {...menu} onOpen={closing(menu.onOpen)} onLeave={closing(menu.onLeave)} />
        </Sheet>
      )}
    </>
  );
}

/** A page's title, after a back arrow where it has a parent. On a phone the other pages have the menu there. */
export function ConsoleHeader({ title, menu, onBack, onRefresh }) {
  const t = useText();
  const wide = useWide();
  const { top } = useSafeAreaInsets();
  const waiting = useSelector((state) => state.connection.slowCalls > 0);
  const ink = wide ? colours.text : colours.onPrimary;
  return (
    <View style={[styles.bar, wide ? styles.white : styles.blue, { paddingTop: top, minHeight: BAR_HEIGHT + top }]}>
      {onBack && <IconButton icon="arrow-left" mirrored label={t('common.back')} colour={ink} onPress={onBack} />}
      {!onBack && !wide && <MenuButton menu={menu} />}
      <Text
        variant={wide ? 'section' : 'heading'}
        level={1}
        colour={ink}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {waiting && <Spinner colour={ink} />}
      <RefreshButton onRefresh={onRefresh} colour={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  sidebar: { width: size.sidebar, backgroundColor: colours.card, borderEndWidth: 1, borderEndColor: colours.muted },
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  blue: { backgroundColor: colours.primary },
  white: { backgroundColor: colours.card, borderBottomWidth: 1, borderBottomColor: colours.muted },
  brand: { gap: space.xs, paddingHorizontal: space.lg },
  menu: { padding: space.md },
  account: { paddingHorizontal: space.xxl, paddingVertical: space.md },
  title: { flex: 1, padding: space.sm },
});
