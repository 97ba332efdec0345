import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { I18nManager, StyleSheet, View } from 'react-native';
import { colours, radius, size as sizes, tones } from '#styles/theme';

/** Decoration only: the control or the text beside it carries the meaning. `mirrored` flips it in Arabic. */
export function Icon({ name, size = sizes.icon, colour = colours.textSoft, mirrored }) {
  return (
    <View
      aria-hidden
      style={[{ width: size, height: size }, styles.centred, mirrored && I18nManager.isRTL && styles.mirrored]}
    >
      <MaterialCommunityIcons name={name} size={size} color={colour} />
    </View>
  );
}

export function IconCircle({ name, tone = 'info', size = sizes.button }) {
  return (
    <View style={[styles.centred, styles.circle, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={name} size={size / 2} colour={tone === 'info' ? colours.accent : tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: radius.round },
  mirrored: { transform: [{ scaleX: -1 }] },
});
