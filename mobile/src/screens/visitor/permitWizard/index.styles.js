import { StyleSheet } from 'react-native';
import { layout } from '#styles/layout';
import { colours, radius, size, space } from '#styles/theme';

export const styles = StyleSheet.create({
  progress: { ...layout.bar, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  track: { height: space.xs, borderRadius: radius.round, backgroundColor: colours.muted },
  done: { height: '100%', borderRadius: radius.round, backgroundColor: colours.primary },
  fields: { gap: space.lg },
  dateParts: { flexDirection: 'row', gap: space.sm },
  year: { flex: 1.5 },
  fault: { minHeight: size.touch, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
  unringed: { outlineWidth: 0, outlineStyle: 'solid' },
});
