import { StyleSheet, View } from 'react-native';
import { colours, radius, space, tones } from '#styles/theme';

const percent = (share) => `${Math.min(1, share || 0) * 100}%`;

/** A bar filled to `share`, from 0 to 1, with an optional tick at `mark`. The text beside it carries the figures. */
export function MeterBar({ share, mark, tone = 'info' }) {
  return (
    <View aria-hidden style={styles.track}>
      {share > 0 && <View style={[styles.fill, { width: percent(share), backgroundColor: tones[tone].solid }]} />}
      {mark > 0 && (
        <View style={[styles.upToMark, { width: percent(mark) }]}>
          <View style={styles.mark} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: space.sm, borderRadius: radius.round, backgroundColor: colours.muted },
  fill: { minWidth: space.xs, borderRadius: radius.round },
  upToMark: { position: 'absolute', top: -space.xs, bottom: -space.xs, start: 0, alignItems: 'flex-end' },
  mark: { flex: 1, width: space.xs / 2, backgroundColor: colours.text },
});
