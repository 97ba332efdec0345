import { rangesOpeningOn } from '@visitor-companion/rules/places/hours.js';
import { suggestPlaces } from '@visitor-companion/rules/plan/suggestions.js';
import { useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Icon, IconCircle } from '#components/Icon';
import { placeLook } from '#components/places/looks';
import { formatRanges } from '#components/plan/WarningNotice';
import { EmptyState } from '#components/StateViews';
import { Hint, Text } from '#components/Text';
import { useGuide } from '#hooks/useGuide';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { colours, size } from '#styles/theme';
import { PlanOffer } from './PlanOffer';

function Suggestion({ place, day, ticked, onToggle }) {
  const t = useText();
  const { icon, tone } = placeLook(place);
  const ranges = rangesOpeningOn(place, day);
  const hours = ranges ? t('plan.suggest.open', { hours: formatRanges(ranges) }) : t('places.states.unknown');
  return (
    <Pressable
      role="checkbox"
      aria-checked={ticked}
      onPress={onToggle}
      onKeyDown={(event) => event.key === ' ' && onToggle()}
      style={({ pressed }) => [layout.row, pressed && layout.pressed]}
    >
      <IconCircle name={icon} tone={tone} size={size.touch} />
      <View style={layout.fill}>
        <Text variant="strong">{localised(place, 'name')}</Text>
        <Hint tone={ranges ? 'success' : undefined}>{place.open_24_7 ? t('places.alwaysOpen') : hours}</Hint>
      </View>
      <Icon name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'} colour={colours.accent} />
    </Pressable>
  );
}

function Suggestions({ day, items, onAdd }) {
  const t = useText();
  const { items: places } = useGuide('places');
  const [declined, setDeclined] = useState([]);
  const suggested = useMemo(
    () => suggestPlaces(places, day, new Set(items.map((item) => item.place_id))),
    [places, day, items],
  );
  if (!suggested.length)
    return (
      <EmptyState icon="map-marker-plus-outline" title={t('plan.suggest.nothing')}>
        {t('plan.suggest.addHint')}
      </EmptyState>
    );

  const ticked = suggested.filter(({ id }) => !declined.includes(id));
  const toggle = (id) =>
    setDeclined(declined.includes(id) ? declined.filter((other) => other !== id) : [...declined, id]);
  const add = (
    <Button small kind="secondary" disabled={!ticked.length} onPress={() => onAdd(ticked)}>
      {t('plan.suggest.add')}
    </Button>
  );
  return (
    <Card actions={add}>
      <Text variant="strong">{t('plan.suggest.nothing')}</Text>
      <Hint>{t('plan.suggest.hint')}</Hint>
      {suggested.map((place) => (
        <Suggestion
          key={place.id}
          place={place}
          day={day}
          ticked={ticked.includes(place)}
          onToggle={() => toggle(place.id)}
        />
      ))}
    </Card>
  );
}

export function EmptyDay({ trip, setting: { day, frame }, today, items, onAdd }) {
  const t = useText();
  if (frame.away) return <EmptyState icon="airplane" title={t('days.warnings.away')} />;
  return (
    <>
      {day >= today && <PlanOffer tripId={trip.id} day={items.length ? day : undefined} />}
      <Suggestions day={day} items={items} onAdd={onAdd} />
    </>
  );
}
