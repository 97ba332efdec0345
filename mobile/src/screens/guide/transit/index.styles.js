import { StyleSheet } from 'react-native';
import { colours, size, space } from '#styles/theme';

export const MAP_HEIGHT = size.button * 5;

export const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.md, backgroundColor: colours.card },
});
