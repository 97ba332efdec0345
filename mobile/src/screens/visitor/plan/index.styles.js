import { StyleSheet } from 'react-native';
import { colours, radius, shadow, size, space, tones } from '#styles/theme';

const BADGE = size.icon + space.xs;

export const styles = StyleSheet.create({
  tripBar: { paddingStart: space.lg, paddingEnd: space.sm, paddingTop: space.xs },
  tripButton: { minHeight: size.touch, gap: space.xs },

  strip: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm, alignItems: 'center' },
  days: { flexGrow: 1, flexDirection: 'row', gap: space.sm },
  day: {
    flexGrow: 1,
    minWidth: size.button + space.md,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colours.page,
  },
  chosenDay: { backgroundColor: colours.primary },
  hoveredDay: { borderColor: colours.accent, borderStyle: 'dashed', backgroundColor: tones.info.tint },

  step: { flexDirection: 'row', gap: space.sm },
  rail: { width: BADGE, alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colours.line },
  lineAbove: { height: space.lg, width: 2, backgroundColor: colours.line },
  unseen: { opacity: 0 },
  badge: {
    minWidth: BADGE,
    minHeight: BADGE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.primary,
  },
  noteBadge: { backgroundColor: colours.muted },
  way: { gap: space.xs, minHeight: size.touch },
  leg: { flex: 1, gap: space.xs, minHeight: space.md },

  stop: {
    flex: 1,
    backgroundColor: colours.card,
    borderRadius: radius.card,
    borderStartWidth: size.stripe,
    ...shadow.card,
  },
  stopHead: { flexDirection: 'row', alignItems: 'center' },
  stopWords: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingStart: space.md,
    minHeight: size.button + space.md,
  },
  stopText: { flex: 1, minWidth: 0 },
  stopFoot: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
});
