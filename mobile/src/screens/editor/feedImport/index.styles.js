import { StyleSheet } from 'react-native';
import { colours, radius, size, space } from '#styles/theme';

export const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: size.sidebar },
  track: { height: space.sm, borderRadius: radius.round, backgroundColor: colours.muted, overflow: 'hidden' },
  bar: { flex: 1, backgroundColor: colours.primary },
});
