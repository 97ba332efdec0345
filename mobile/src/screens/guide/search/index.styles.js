import { StyleSheet } from 'react-native';
import { colours, shadow, space } from '#styles/theme';

export const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.md, backgroundColor: colours.card, ...shadow.card },
});
