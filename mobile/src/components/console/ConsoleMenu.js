import { Pressable, StyleSheet, View } from 'react-native';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { colours, radius, size, space, tones } from '#styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

function MenuItem({ icon, current, mirrored, onPress, children }) {
  const ink = current ? tones.info.text : colours.textSoft;
  return (
    <Pressable
      role="button"
      aria-current={current ? 'page' : undefined}
      onPress={onPress}
      style={({ pressed, hovered }) => [
        styles.item,
        hovered && styles.hovered,
        current && styles.current,
        pressed && layout.pressed,
      ]}
    >
      <Icon name={icon} size={size.icon - space.xs} colour={ink} mirrored={mirrored} />
      <Text variant="label" colour={ink} style={layout.fill}>
        {children}
      </Text>
    </Pressable>
  );
}

/** `items` are declarations of screens, and `current` the name of one. */
export function ConsoleMenu({ items, current, onOpen, onLeave }) {
  const t = useText();
  return (
    <View role="navigation" aria-label={t('editor.menu')}>
      {items.map(({ name, title, menu }) => (
        <MenuItem key={name} icon={menu} current={name === current} onPress={() => onOpen(name)}>
          {t(title)}
        </MenuItem>
      ))}
      <View style={styles.rule} />
      <MenuItem icon="exit-to-app" mirrored onPress={onLeave}>
        {t('editor.leave')}
      </MenuItem>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  hovered: { backgroundColor: colours.page },
  current: { backgroundColor: tones.info.tint },
  rule: { height: 1, marginVertical: space.sm, backgroundColor: colours.muted },
});
