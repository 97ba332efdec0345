import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Text } from '#components/Text';
import { LineBadge } from '#components/transit/LineBadge';
import { lineColour, MODE_ICONS, timeText, towardsText } from '#components/transit/looks';
import { useText } from '#hooks/useText';
import { formatEnd, formatKm, formatMinutes, localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { Step } from './Step';
import { Turns } from './Turns';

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

/** A walk to or from a stop keeps its streets folded, so that the trains stay in view. */
function WalkTurns({ turns }) {
  const t = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <View style={layout.wrap}>
        <Button
          kind="tonal"
          small
          icon={open ? 'chevron-up' : 'chevron-down'}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        >
          {t(open ? 'directions.hideStreets' : 'directions.showStreets')}
        </Button>
      </View>
      {open && <Turns turns={turns} />}
    </>
  );
}

/** A walk of no time, from a station to itself, is left out. */
export function Steps({ journey: { steps, estimated }, lineById, destination }) {
  const t = useText();
  const shown = steps.filter(({ kind, minutes }) => kind !== 'walk' || minutes > 0);
  return shown.map((step, index) => {
    const line = lineById.get(step.line_id);
    const { icon, title, facts } = wordsFor(step, { t, line, destination });
    return (
      <Step
        key={index}
        testID="route-step"
        icon={icon}
        mirrored
        title={title}
        facts={[timeText(step.time, estimated), ...facts]}
        colour={line && lineColour(line)}
        last={index === shown.length - 1}
        more={step.path && step.km >= NOTICEABLE_WALK_KM && <WalkTurns turns={step.path.turns} />}
      >
        {line && <LineBadge line={line} />}
        {line && <Text variant="label">{towardsText(step)}</Text>}
      </Step>
    );
  });
}
