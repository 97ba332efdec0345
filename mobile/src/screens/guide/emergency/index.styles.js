import { StyleSheet } from 'react-native';
import { colours, radius, size, space, tones, type } from '#styles/theme';

export const MAP_HEIGHT = size.button * 6;

export const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
  spoken: { gap: space.sm, padding: space.md, borderRadius: radius.control, backgroundColor: tones.info.tint },
  figures: { fontVariant: ['tabular-nums'] },
  quote: { padding: space.md, borderRadius: radius.control, backgroundColor: colours.page },
  top: { alignItems: 'flex-start' },
  grow: { flexGrow: 1 },
  close: { gap: space.sm },
  number: {
    minWidth: size.icon,
    paddingVertical: 2,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: tones.info.tint,
  },
  held: { paddingVertical: space.xxxl },
  plate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: size.button * 2,
    gap: 2,
    padding: 2,
    borderRadius: space.xs,
    backgroundColor: colours.primary,
  },
  plateBox: { flexGrow: 1, borderRadius: 2, borderWidth: 1, borderColor: colours.onPrimary },
  plateTop: { width: '100%' },
});

/** To be read at arm's length. */
export const enlarged = StyleSheet.create({
  ar: { fontSize: type.hero.fontSize * 1.5, lineHeight: type.hero.lineHeight * 2 },
});
