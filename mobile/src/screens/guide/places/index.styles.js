import { StyleSheet } from 'react-native';
import { colours, space } from '#styles/theme';

export const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.md, backgroundColor: colours.card },
  overMap: { padding: space.lg },
});
