import { StyleSheet } from 'react-native';
import { colours, radius, space } from '#styles/theme';

export const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 9 / 5, borderRadius: radius.tile },
  photos: { flexGrow: 0 },
  strip: { gap: space.sm },
  photo: { aspectRatio: 3 / 2, borderRadius: radius.tile, backgroundColor: colours.muted },
  title: { gap: space.xs },
  day: { alignItems: 'flex-start' },
  ranges: { alignItems: 'flex-end' },
});
