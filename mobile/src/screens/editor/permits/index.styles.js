import { StyleSheet } from 'react-native';
import { colours, radius, size, space, tones } from '#styles/theme';

export const styles = StyleSheet.create({
  arrival: { gap: space.xs / 2, maxWidth: '100%' },
  apart: { justifyContent: 'space-between' },
  steps: { paddingHorizontal: space.lg, paddingTop: space.xs },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  narrow: { flex: 2, gap: space.md },
  broad: { flex: 3, gap: space.md },
  document: { borderWidth: 1, borderColor: colours.line, borderRadius: radius.control, overflow: 'hidden' },
  holder: { padding: space.md, backgroundColor: tones.info.tint },
  page: { height: size.sidebar * 1.5 },
});
