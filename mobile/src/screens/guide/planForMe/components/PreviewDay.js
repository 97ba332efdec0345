import { useNavigation } from '@react-navigation/native';
import { toTime } from '@visitor-companion/rules/common/dates.js';
import { settingOf } from '@visitor-companion/rules/plan/fixes.js';
import { dayWith } from '@visitor-companion/rules/plan/planner/preview.js';
import { scheduleOf, stopsOf } from '@visitor-companion/rules/plan/stops.js';
import { Pressable, StyleSheet, View } from 'react-native';
import { Card } from '#components/Card';
import { IconButton } from '#components/IconButton';
import { DayFacts } from '#components/plan/DayFacts';
import { formatLeg, LEG_ICONS } from '#components/plan/legLooks';
import { formatFullDay, itemWords } from '#components/plan/words';
import { IconRow } from '#components/Rows';
import { Caption, SectionHeading, Text } from '#components/Text';
import { usePlaces } from '#hooks/usePlaces';
import { useText } from '#hooks/useText';
import { formatMinutes } from '#i18n/format';
import { layout } from '#styles/layout';
import { colours, radius, size, space } from '#styles/theme';

/** A pause of this many minutes is shown as free time. */
const FREE_TIME = 75;

function Choices({ stop, name, proposal: { kept, keep, swap, drop } }) {
  const t = useText();
  const isKept = kept.includes(stop.place_id);
  return (
    <View style={styles.choices}>
      <IconButton
        icon={isKept ? 'pin' : 'pin-outline'}
        role="checkbox"
        aria-checked={isKept}
        label={t('planner.keep', { name })}
        colour={isKept ? colours.onPrimary : colours.accent}
        ground={isKept ? colours.primary : undefined}
        onPress={() => keep(stop)}
      />
      <IconButton icon="swap-horizontal" label={t('planner.swap', { name })} onPress={() => swap(stop)} />
      <IconButton
        icon="close"
        label={t('planner.drop', { name })}
        colour={colours.textSoft}
        onPress={() => drop(stop)}
      />
    </View>
  );
}

function Stop({ stop: { item, place, stay }, proposal }) {
  const t = useText();
  const navigation = useNavigation();
  const { made } = item;
  const { title } = itemWords(item, place);
  const kind = () => t(made.meal ? `planner.meals.${made.meal}` : `subcategories.${place.subcategory}`);
  const unsure = made && place && !place.hours && !place.open_24_7 && t('places.states.unknown');
  return (
    <View testID={made ? 'made-stop' : undefined} style={styles.stop}>
      <Pressable
        role="button"
        disabled={!made}
        onPress={() => navigation.navigate('Place', { id: item.place_id })}
        style={({ pressed }) => [layout.fill, styles.words, pressed && layout.pressed]}
      >
        <Text variant="label" tone="info">
          {[item.time, stay && formatMinutes(stay)].filter(Boolean).join(' · ')}
        </Text>
        <Text testID={made ? 'made-title' : undefined} variant="strong" soft={!made}>
          {title}
        </Text>
        <Caption>{made && place ? [kind(), unsure].filter(Boolean).join(' · ') : t('planner.already')}</Caption>
      </Pressable>
      {made && <Choices stop={made} name={title} proposal={proposal} />}
    </View>
  );
}

export function PreviewDay({ day, proposal }) {
  const t = useText();
  const { byId } = usePlaces();
  const { items, made, context } = proposal;
  const setting = settingOf(day, context);
  const { start, end } = setting.frame;
  const stops = stopsOf(dayWith(items, made, day), byId);
  const schedule = scheduleOf(stops, setting);
  return (
    <Card tone="info">
      <View>
        <SectionHeading>{formatFullDay(day)}</SectionHeading>
        <DayFacts local={setting.local} />
      </View>
      {start.flight && <IconRow icon="airplane-landing">{t('planner.freeFrom', { time: toTime(start.at) })}</IconRow>}
      {stops.map((stop, index) => {
        const { leg, earliest } = schedule[index];
        const free = index > 0 && stop.at - earliest;
        return (
          <View key={stop.item.id} style={styles.step}>
            {free >= FREE_TIME && free < Infinity && <IconRow icon="sofa-outline">{t('planner.free')}</IconRow>}
            {leg?.km > 0 && <IconRow icon={LEG_ICONS[leg.mode]}>{formatLeg(leg, setting.travel)}</IconRow>}
            <Stop stop={stop} proposal={proposal} />
          </View>
        );
      })}
      {end.flight && <IconRow icon="airplane-takeoff">{t('planner.backBy', { time: toTime(end.by) })}</IconRow>}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { gap: space.xs },
  stop: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingStart: space.sm,
    borderRadius: radius.control,
    backgroundColor: colours.page,
  },
  words: { minHeight: size.touch },
  choices: { flexDirection: 'row' },
});
