import { StyleSheet } from 'react-native';
import { colours, radius, size, space } from '#styles/theme';

const AVATAR = size.button + space.md;

export const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingBottom: space.sm },
  avatar: {
    width: AVATAR,
    height: AVATAR,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.primary,
  },
  setting: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md, minHeight: size.button },
  // Wide enough that on a small phone, or with large text, the button drops below instead of crushing the words.
  settingWords: { flexGrow: 1, flexShrink: 1, flexBasis: size.button * 2 },
  qr: { alignSelf: 'center', width: size.touch * 5 },
  topic: { flexDirection: 'row', gap: space.md },
});
