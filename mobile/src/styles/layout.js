import { StyleSheet } from 'react-native';
import { colours, radius, size, space } from './theme';

/** Arrangements that most screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  start: { alignSelf: 'flex-start' },
  // In `wrap`: two to a line, or one where its words need more room.
  half: { flexGrow: 1, minWidth: '48%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: space.sm },
  between: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  stack: { gap: space.md },
  padded: { padding: space.lg, gap: space.md },
  // In a wide window, what one column and two columns may take.
  column: { width: '100%', alignSelf: 'center', maxWidth: size.column },
  spread: { width: '100%', alignSelf: 'center', maxWidth: size.spread },
  // A white bar above a screen's content.
  bar: { backgroundColor: colours.card, borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colours.line },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  pressed: { opacity: 0.7 },
});
