import { StyleSheet } from 'react-native';
import { colours, radius, shadow, size, space } from '#styles/theme';

export const styles = StyleSheet.create({
  underStatusBar: { flex: 1, backgroundColor: colours.primary },
  hero: {
    padding: space.xl,
    backgroundColor: colours.primary,
    borderBottomStartRadius: radius.hero,
    borderBottomEndRadius: radius.hero,
  },
  // Its waterline is hidden by the search pill.
  skyline: { height: size.button * 2, marginBottom: -space.xs, marginHorizontal: space.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.button + space.xs,
    paddingHorizontal: space.xl,
    borderRadius: radius.round,
    backgroundColor: colours.card,
    ...shadow.raised,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.button + space.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
    backgroundColor: colours.card,
    ...shadow.card,
  },
});
