import { Pressable, StyleSheet, View } from 'react-native';
import { useLargeText } from '#hooks/useLargeText';
import { layout } from '#styles/layout';
import { size, space, tones } from '#styles/theme';
import { Icon, IconCircle } from './Icon';
import { Caption, Hint, Text } from './Text';

/** A small icon and a line of text, as on cards. */
export function IconRow({ icon, tone, children }) {
  return (
    <View style={layout.row}>
      <Icon name={icon} size={size.iconSmall} colour={tones[tone]?.text} />
      <Hint tone={tone} style={layout.fill}>
        {children}
      </Hint>
    </View>
  );
}

/** A label over its value, with an optional control at the end, or under it where text is large. */
export function Detail({ label, action, children }) {
  const stacked = useLargeText();
  return (
    <View style={stacked ? styles.stacked : layout.between}>
      <View style={stacked ? styles.whole : layout.fill}>
        <Caption>{label}</Caption>
        <Text selectable>{children}</Text>
      </View>
      {action}
    </View>
  );
}

/** A row that leads somewhere. Large text takes the room of its icon. */
export function LinkRow({ icon, tone, title, hint, onPress }) {
  const largeText = useLargeText();
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.link, pressed && layout.pressed]}>
      {icon && !largeText && <IconCircle name={icon} tone={tone} size={size.touch - space.xs} />}
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        {hint ? <Hint>{hint}</Hint> : null}
      </View>
      <Icon name="chevron-right" mirrored />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'flex-start', marginBottom: space.sm },
  whole: { alignSelf: 'stretch' },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.button },
});
