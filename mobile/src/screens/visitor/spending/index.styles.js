import { StyleSheet } from 'react-native';
import { size, space } from '#styles/theme';

export const CATEGORY_ICONS = {
  stay: 'bed',
  transport: 'taxi',
  food: 'silverware-fork-knife',
  shopping: 'shopping',
  fun: 'ferris-wheel',
  other: 'dots-horizontal',
};

export const styles = StyleSheet.create({
  category: { gap: space.xs },
  expense: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  lead: { flexGrow: 1, flexBasis: size.button * 2 },
});
