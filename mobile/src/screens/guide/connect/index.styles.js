import { StyleSheet } from 'react-native';
import { colours, radius, size, space, tones, type } from '#styles/theme';

const rule = { borderColor: colours.line, borderTopWidth: StyleSheet.hairlineWidth };

export const styles = StyleSheet.create({
  steppers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  stepperFrame: { flexGrow: 1, flexBasis: size.touch * 3 + space.md, gap: space.xs },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.outline,
  },
  stepperInput: {
    ...type.heading,
    lineHeight: undefined,
    flex: 1,
    width: size.touch,
    minHeight: size.button,
    padding: 0,
    color: colours.text,
    textAlign: 'center',
  },
  priced: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: space.sm },
  pricedWords: { flexGrow: 1, flexBasis: size.touch * 3, gap: space.xs },
  price: { alignItems: 'flex-end' },
  receipt: { ...rule, borderBottomWidth: StyleSheet.hairlineWidth, paddingVertical: space.sm, gap: space.xs },
  part: { ...rule, paddingTop: space.sm, gap: space.sm },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stat: { padding: space.md, borderRadius: radius.control, backgroundColor: tones.info.tint },
  columns: { flexDirection: 'row', gap: space.md },
  column: { flex: 1, gap: space.xs, justifyContent: 'space-between' },
  compared: { ...rule, paddingTop: space.sm, paddingBottom: space.xs, gap: space.xs },
  step: { flexDirection: 'row', gap: space.md },
  stepNumber: {
    alignSelf: 'flex-start',
    minWidth: size.icon,
    minHeight: size.icon,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tones.info.tint,
  },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.card, backgroundColor: colours.muted },
});
