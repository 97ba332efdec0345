import { StyleSheet } from 'react-native';
import { colours, radius, size, space } from '#styles/theme';

export const MAP_HEIGHT = size.button * 5;

export const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  rail: { width: size.icon, alignItems: 'center', gap: space.xs },
  track: { flex: 1, width: space.xs / 2, borderRadius: radius.round, backgroundColor: colours.line },
  ridden: { width: space.xs + 2 },
  words: { flex: 1, gap: space.xs, paddingBottom: space.sm },
});
