import { I18nManager, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Spinner } from '../components/StateViews';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { useText } from '../hooks/useText';
import { colours, size, space } from '../styles/theme';

/** The blue bar over every screen but Home. `options.headerRight` adds a screen's own buttons. */
export function AppHeader({ navigation, route, options, back }) {
  const t = useText();
  const { top } = useSafeAreaInsets();
  const waiting = useSelector((state) => state.connection.slowCalls > 0);

  return (
    <View style={[styles.bar, { paddingTop: top + space.xs }]}>
      {back && (
        <IconButton
          icon={I18nManager.isRTL ? 'arrow-right' : 'arrow-left'}
          label={t('common.back')}
          colour={colours.onPrimary}
          onPress={navigation.goBack}
        />
      )}
      <Text
        variant="heading"
        level={1}
        colour={colours.onPrimary}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {options.title}
      </Text>
      {waiting && <Spinner colour={colours.onPrimary} />}
      {options.headerRight?.()}
      {route.name !== 'Emergency' && (
        <IconButton
          icon="ambulance"
          label={t('common.emergency')}
          colour={colours.emergency}
          ground={colours.card}
          onPress={() => navigation.navigate('Emergency')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingBottom: space.xs,
    minHeight: size.touch + space.md,
    backgroundColor: colours.primary,
  },
  title: { flex: 1, paddingHorizontal: space.sm },
});
