import { StyleSheet } from 'react-native';
import { colours, size, space } from '#styles/theme';

export const styles = StyleSheet.create({
  ground: { backgroundColor: colours.primary },
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  skyline: { height: size.button * 2, marginBottom: -space.xl },
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  date: { flexGrow: 1, flexBasis: size.button * 3 },
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.phone,
    gap: space.lg,
  },
});
