import { StyleSheet } from 'react-native';
import { colours, radius, shadow, size, space } from '#styles/theme';

export const styles = StyleSheet.create({
  opening: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  reference: {
    paddingVertical: space.sm,
    paddingStart: space.md,
    paddingEnd: space.xs,
    borderRadius: radius.control,
    backgroundColor: colours.page,
  },
  pass: {
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.tile,
    backgroundColor: colours.primary,
    ...shadow.card,
  },
  passDates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colours.onPrimary,
  },
  passDate: { flexGrow: 1, minWidth: size.button * 2 },
});
