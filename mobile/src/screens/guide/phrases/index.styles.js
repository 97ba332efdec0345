import { StyleSheet } from 'react-native';
import { radius, size, space, tones, type } from '#styles/theme';

export const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  number: {
    minWidth: size.icon,
    paddingVertical: 2,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: tones.info.tint,
  },
  held: { paddingVertical: space.xxxl },
});

/** To be read at arm's length. */
export const enlarged = StyleSheet.create({
  ar: { fontSize: type.hero.fontSize * 1.5, lineHeight: type.hero.lineHeight * 2 },
});
