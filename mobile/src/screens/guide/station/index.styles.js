import { StyleSheet } from 'react-native';
import { colours, size, space } from '#styles/theme';

export const MAP_HEIGHT = size.button * 4;

export const styles = StyleSheet.create({
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colours.line, paddingTop: space.sm },
  service: { flex: 1, gap: space.xs },
  when: { alignItems: 'flex-end', maxWidth: '45%' },
  time: { textAlign: 'right' },
});
