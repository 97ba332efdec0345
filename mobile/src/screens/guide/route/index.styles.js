import { StyleSheet } from 'react-native';
import { colours, radius, size, space, tones } from '#styles/theme';

export const MAP_HEIGHT = { narrow: size.button * 5, wide: size.button * 8 };

export const styles = StyleSheet.create({
  ends: { flex: 1, gap: space.sm },
  step: { flexDirection: 'row', gap: space.md },
  rail: { width: size.icon, alignItems: 'center', gap: space.xs },
  track: { flex: 1, width: space.xs / 2, borderRadius: radius.round, backgroundColor: colours.line },
  ridden: { width: space.xs + 2 },
  beside: { flex: 1, gap: space.sm, paddingBottom: space.sm },
  words: { gap: space.xs },
  tiles: { flexDirection: 'row', gap: space.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  chosen: { borderColor: colours.accent, backgroundColor: tones.info.tint },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  field: { flexGrow: 1, flexBasis: size.button * 3 },
});
