import { StyleSheet, View } from 'react-native';
import { useText } from '#hooks/useText';
import { colours, radius, space } from '#styles/theme';
import { Text } from '../Text';

export function ImportProgress({ stage, percent }) {
  const t = useText();
  const label = t(`feeds.stages.${stage}`);
  return (
    <>
      <Text variant="label">{t('feeds.progress', { label, percent })}</Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        aria-valuemin={0}
        aria-valuemax={100}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: radius.round, backgroundColor: colours.muted, overflow: 'hidden' },
  bar: { flex: 1, backgroundColor: colours.primary },
});
