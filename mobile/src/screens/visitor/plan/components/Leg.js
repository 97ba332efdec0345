import { useNavigation } from '@react-navigation/native';
import { whenOfLeg } from '@visitor-companion/rules/directions/when.js';
import { legBetween } from '@visitor-companion/rules/plan/legs.js';
import { TRAVEL_MODES } from '@visitor-companion/rules/plan/schemas.js';
import { memo, useState } from 'react';
import { Pressable } from 'react-native';
import { Chip } from '#components/Chips';
import { Icon } from '#components/Icon';
import { IconButton } from '#components/IconButton';
import { formatLeg, LEG_ICONS, legEnds } from '#components/plan/legLooks';
import { Sheet } from '#components/Sheet';
import { Caption, Hint } from '#components/Text';
import { useText } from '#hooks/useText';
import { useTravel } from '#hooks/useTravel';
import { localised } from '#i18n/format';
import { toastFailure } from '#services/feedback';
import { layout } from '#styles/layout';
import { colours, size } from '#styles/theme';
import { styles } from '../index.styles';

function WaySheet({ leg: { from, to }, day, chosen, onChoose, onClose }) {
  const t = useText();
  const travel = useTravel();
  const ways = TRAVEL_MODES.map((mode) => legBetween(from, to, travel, { mode, day })).filter(
    (way, index) => way.mode === TRAVEL_MODES[index],
  );
  return (
    <Sheet title={t('days.legs.wayTo', { name: localised(to, 'name') })} onClose={onClose}>
      <Chip single icon="auto-fix" selected={!ways.some(({ mode }) => mode === chosen)} onPress={() => onChoose(null)}>
        {t('days.legs.best')}
      </Chip>
      {ways.map((way) => (
        <Chip
          key={way.mode}
          single
          icon={LEG_ICONS[way.mode]}
          selected={way.mode === chosen}
          onPress={() => onChoose(way.mode)}
        >
          {formatLeg(way, travel)}
        </Chip>
      ))}
      {ways.length < TRAVEL_MODES.length && <Hint>{t('days.legs.noTransit')}</Hint>}
    </Sheet>
  );
}

/** The way to the stop `id`. Its words open the other ways. */
export const Leg = memo(function Leg({ leg, id, day, time, earliest, chosen, actions }) {
  const t = useText();
  const navigation = useNavigation();
  const travel = useTravel();
  const [choosing, setChoosing] = useState(false);
  const { from, to, mode } = leg;
  const name = localised(to, 'name');
  const words = formatLeg(leg, travel);
  const ends = legEnds(leg);
  const byRoad = !from.no_road && !to.no_road;

  function choose(travel_mode) {
    setChoosing(false);
    if (travel_mode !== chosen) actions.fix(id, { travel_mode }).catch(toastFailure);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${words}. ${t('days.legs.wayTo', { name })}`}
        disabled={!byRoad}
        onPress={() => setChoosing(true)}
        style={({ pressed }) => [layout.row, layout.fill, styles.way, pressed && layout.pressed]}
      >
        <Icon name={LEG_ICONS[mode]} size={size.iconSmall} colour={colours.accent} />
        <Caption style={layout.shrink}>{words}</Caption>
        {byRoad && <Icon name="menu-down" size={size.iconSmall} />}
      </Pressable>
      {byRoad && (
        <>
          <IconButton
            icon="directions"
            label={t('plan.directionsTo', { name })}
            onPress={() =>
              navigation.navigate('Route', { ...ends, mode, ...whenOfLeg(leg, { day, time, earliest }, new Date()) })
            }
          />
          <IconButton
            icon="taxi"
            label={t('plan.rideTo', { name })}
            onPress={() => navigation.navigate('Ride', ends)}
          />
        </>
      )}
      {choosing && (
        <WaySheet leg={leg} day={day} chosen={chosen} onChoose={choose} onClose={() => setChoosing(false)} />
      )}
    </>
  );
});
