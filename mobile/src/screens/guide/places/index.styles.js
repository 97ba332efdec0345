import { StyleSheet } from 'react-native';
import { colours, space } from '../../../styles/theme';

export const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.md, backgroundColor: colours.card },
  toggles: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
