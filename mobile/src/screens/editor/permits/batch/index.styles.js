import { StyleSheet } from 'react-native';
import { colours, radius, size, space, tones } from '#styles/theme';

export const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  files: { flex: 3 },
  preview: { flex: 2, padding: space.lg, paddingStart: 0, gap: space.sm },
  zone: {
    padding: space.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colours.outline,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  emptyZone: { alignItems: 'center', gap: space.md, paddingVertical: space.xxxl * 2 },
  over: { borderColor: colours.accent, backgroundColor: tones.info.tint },
  group: { gap: space.xs },
  row: {
    gap: space.sm,
    padding: space.sm,
    borderWidth: 2,
    borderColor: colours.card,
    borderRadius: radius.control,
    backgroundColor: colours.card,
  },
  shown: { borderColor: colours.accent },
  who: { flexGrow: 1, flexBasis: size.sidebar - space.xxxl },
  number: { flexGrow: 1, flexBasis: size.sidebar },
});
