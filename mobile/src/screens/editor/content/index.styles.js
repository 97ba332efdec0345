import { StyleSheet } from 'react-native';
import { colours, radius, size, space } from '#styles/theme';

const PHOTO_WIDTH = size.touch * 3;

export const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: size.wide, alignSelf: 'center', gap: space.md },
  save: { flexGrow: 1, maxWidth: size.phone },
  fields: { gap: space.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.md },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: size.sidebar },
  part: { flexGrow: 1, flexBasis: size.sidebar - space.xxxl * 2 },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colours.muted,
  },
  dayHead: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexGrow: 1,
    flexBasis: size.sidebar - size.touch,
  },
  ranges: { flexGrow: 2, flexShrink: 1, flexBasis: size.sidebar + space.xxxl, justifyContent: 'center', gap: space.lg },
  time: { flexGrow: 1, flexBasis: size.button * 3 },
  period: { gap: space.md, padding: space.sm, borderRadius: radius.control, backgroundColor: colours.page },
  photo: { width: PHOTO_WIDTH, aspectRatio: 4 / 3, borderRadius: radius.control, backgroundColor: colours.muted },
});
