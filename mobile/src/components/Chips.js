import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '#styles/layout';
import { colours, radius, size, space } from '#styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A choice that is on or off: a checkbox, or with `single` one of a set. */
export function Chip({ selected = false, single, icon, count, label, onPress, children }) {
  const ink = selected ? colours.onPrimary : colours.text;
  return (
    <Pressable
      role={single ? 'radio' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      // A browser gives only buttons the space key.
      onKeyDown={(event) => event.key === ' ' && onPress()}
      style={({ pressed }) => [styles.chip, selected && styles.selected, pressed && layout.pressed]}
    >
      {icon && <Icon name={icon} size={size.iconSmall} colour={ink} />}
      <Text variant="label" colour={ink} style={layout.shrink}>
        {children}
      </Text>
      {count !== undefined && (
        <View style={[styles.count, { backgroundColor: selected ? colours.veil : colours.muted }]}>
          <Text variant="caption" colour={ink}>
            {count}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

/** One of `options`, each `{value, label, icon, count}`, as chips. */
export const ChipChoice = ({ options, value, onChange }) =>
  options.map((option) => (
    <Chip
      key={String(option.value)}
      single
      selected={option.value === value}
      icon={option.icon}
      count={option.count}
      onPress={() => onChange(option.value)}
    >
      {option.label}
    </Chip>
  ));

/** A white bar of chips that scrolls sideways. */
export function ChipBar({ children }) {
  return (
    <View style={layout.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.page,
  },
  selected: { backgroundColor: colours.primary, borderColor: colours.primary },
  count: { paddingHorizontal: space.xs + 2, borderRadius: radius.round },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
