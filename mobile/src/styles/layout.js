import { Platform, StyleSheet } from 'react-native';
import { size, space } from './theme';

/** Arrangements that most screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  // In `wrap`: two to a line, or one where its words need more room.
  half: { flexGrow: 1, minWidth: '48%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: space.sm },
  between: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  stack: { gap: space.md },
  padded: { padding: space.lg, gap: space.md },
  // A wide browser window shows the visitor's screens at a phone's width.
  phoneColumn: { flex: 1, width: '100%', alignSelf: 'center', maxWidth: Platform.select({ web: size.phone }) },
  pressed: { opacity: 0.7 },
});
