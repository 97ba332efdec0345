import { View } from 'react-native';
import { Icon } from '#components/Icon';
import { Text } from '#components/Text';
import { LineBadge } from '#components/transit/LineBadge';
import { lineColour, MODE_ICONS, timeText, towardsText } from '#components/transit/looks';
import { useText } from '#hooks/useText';
import { formatEnd, formatKm, formatMinutes, localised } from '#i18n/format';
import { colours } from '#styles/theme';
import { styles } from '../index.styles';

const NOTICEABLE_WALK_KM = 0.05;

function wordsFor(step, { t, line, destination }) {
  const nameOf = (stop) => localised(stop, 'name');
  const minutes = formatMinutes(step.minutes);
  if (step.kind === 'walk') {
    const name = step.to ? nameOf(step.to) : formatEnd(destination);
    return { icon: 'walk', title: t('transit.steps.walk', { name }), facts: [formatKm(step.km), minutes] };
  }
  if (step.kind === 'ride') {
    const title = t('transit.steps.ride', { name: nameOf(step.stops[0]) });
    return {
      icon: MODE_ICONS[line.mode],
      title,
      facts: [t('transit.stops', { count: step.stops.length - 1 }), minutes],
    };
  }
  if (step.kind === 'change') {
    const walk = t('transit.steps.walkBetween', { km: formatKm(step.km), name: nameOf(step.to) });
    const title = t('transit.steps.change', { name: nameOf(step.from) });
    return { icon: 'swap-horizontal', title, facts: [step.km >= NOTICEABLE_WALK_KM && walk, minutes] };
  }
  return { icon: 'exit-run', title: t('transit.steps.alight', { name: nameOf(step.at) }), facts: [] };
}

/** A walk of no time, from a station to itself, is left out. */
export function Steps({ journey: { steps, estimated }, lineById, destination }) {
  const t = useText();
  const shown = steps.filter(({ kind, minutes }) => kind !== 'walk' || minutes > 0 || steps.length === 1);
  return shown.map((step, index) => {
    const line = lineById.get(step.line_id);
    const { icon, title, facts } = wordsFor(step, { t, line, destination });
    return (
      <View key={index} accessible testID="route-step" style={styles.step}>
        <View style={styles.rail}>
          <Icon name={icon} colour={colours.text} mirrored />
          {index < shown.length - 1 && (
            <View style={[styles.track, line && [styles.ridden, { backgroundColor: lineColour(line) }]]} />
          )}
        </View>
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          {line && <LineBadge line={line} />}
          {line && <Text variant="label">{towardsText(step)}</Text>}
          <Text variant="small" soft>
            {[timeText(step.time, estimated), ...facts].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
    );
  });
}
