import { useText } from '#hooks/useText';
import { formatEnd, formatKm, localised } from '#i18n/format';
import { Step } from './Step';

// Left is left in Arabic too, so these are never mirrored.
const ICONS = {
  start: 'circle-outline',
  straight: 'arrow-up',
  slight_left: 'arrow-top-left',
  left: 'arrow-left-top',
  sharp_left: 'arrow-bottom-left',
  slight_right: 'arrow-top-right',
  right: 'arrow-right-top',
  sharp_right: 'arrow-bottom-right',
  u_turn: 'arrow-u-down-left',
  roundabout: 'rotate-left',
};

function lengthOf({ metres }, t) {
  const rounded = Math.max(10, Math.round(metres / 10) * 10);
  return rounded < 1000 ? t('directions.metres', { metres: rounded }) : formatKm(metres / 1000);
}

function titleOf(step, t) {
  const [turn, name] = [t(`directions.turns.${step.turn}`), localised(step, 'name')];
  return name ? t(step.turn === 'start' ? 'directions.along' : 'directions.onto', { turn, name }) : turn;
}

/** The streets of a walk or a drive, and then the `destination`, if one is given. */
export function Turns({ turns, destination }) {
  const t = useText();
  return (
    <>
      {turns.map((step, index) => (
        <Step
          key={index}
          testID="route-turn"
          icon={ICONS[step.turn]}
          title={titleOf(step, t)}
          facts={[lengthOf(step, t)]}
          last={!destination && index === turns.length - 1}
        />
      ))}
      {destination && <Step icon="map-marker" title={t('directions.reach', { name: formatEnd(destination) })} last />}
    </>
  );
}
