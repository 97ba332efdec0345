import { useNavigation } from '@react-navigation/native';
import { countsByDay, itemsOn } from '@visitor-companion/rules/plan/days.js';
import { stopOf } from '@visitor-companion/rules/plan/stops.js';
import { isTripDay, tripDays } from '@visitor-companion/rules/plan/trips.js';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '#components/Button';
import { formatFullDay, formatStops, itemWords } from '#components/plan/words';
import { LinkRow } from '#components/Rows';
import { Sheet } from '#components/Sheet';
import { usePlaces } from '#hooks/usePlaces';
import { useText } from '#hooks/useText';
import { toastFailure } from '#services/feedback';
import { layout } from '#styles/layout';

const DAYS_THAT_FIT = 8;
const LONGEST_TITLE = 60;

function DayList({ days, items, onPick }) {
  const counts = countsByDay(items);
  const row = (day) => (
    <LinkRow key={day} title={formatFullDay(day)} hint={formatStops(counts.get(day))} onPress={() => onPick(day)} />
  );
  if (days.length <= DAYS_THAT_FIT) return days.map(row);
  return (
    <FlatList
      data={days}
      keyExtractor={String}
      renderItem={({ item }) => row(item)}
      contentContainerStyle={layout.padded}
    />
  );
}

/** All that can be done to a stop without dragging it. */
export function StopMenu({ item, trip, items, actions, onClose }) {
  const t = useText();
  const navigation = useNavigation();
  const [moving, setMoving] = useState(false);
  const { id } = item;
  const { place } = stopOf(item, usePlaces().byId);
  const { title } = itemWords(item, place);
  const sameDay = itemsOn(items, trip.id, item.day);
  const otherDays = tripDays(trip).filter((day) => day !== item.day);

  function closeAnd(act) {
    onClose();
    act()?.catch(toastFailure);
  }
  const choice = (icon, key, act, props) => (
    <Button small kind="tonal" icon={icon} style={layout.half} onPress={() => closeAnd(act)} {...props}>
      {t(key)}
    </Button>
  );

  if (moving)
    return (
      <Sheet title={t('plan.menu.moveToDay')} onClose={onClose} tall={otherDays.length > DAYS_THAT_FIT}>
        <DayList days={otherDays} items={items} onPick={(day) => closeAnd(() => actions.moveToDay(id, day))} />
      </Sheet>
    );
  return (
    <Sheet title={title.length > LONGEST_TITLE ? `${title.slice(0, LONGEST_TITLE)}…` : title} onClose={onClose}>
      {isTripDay(trip, item.day) && sameDay.length > 1 && (
        <View style={layout.wrap}>
          {choice('arrow-up', 'plan.menu.up', () => actions.moveBy(id, -1), { disabled: item === sameDay[0] })}
          {choice('arrow-down', 'plan.menu.down', () => actions.moveBy(id, 1), {
            disabled: item === sameDay[sameDay.length - 1],
          })}
        </View>
      )}
      <View style={layout.wrap}>
        {otherDays.length > 0 &&
          choice('calendar-arrow-right', 'plan.menu.moveToDay', undefined, { onPress: () => setMoving(true) })}
        {choice('content-copy', 'plan.menu.duplicate', () => actions.duplicate(id))}
        {item.day &&
          place &&
          !item.fixed &&
          choice('bookmark-outline', 'plan.menu.later', () => actions.saveForLater(id))}
      </View>
      {place && (
        <View style={layout.wrap}>
          {!place.own &&
            choice('information-outline', 'plan.menu.place', () => navigation.navigate('Place', { id: place.id }))}
          {choice('directions', 'common.directions', () =>
            navigation.navigate('Route', { lat: place.lat, lng: place.lng, name: title }),
          )}
        </View>
      )}
      <View style={layout.wrap}>
        {choice('pencil-outline', 'common.edit', () => actions.edit(id))}
        {choice('trash-can-outline', 'common.delete', () => actions.remove(id), { kind: 'danger' })}
      </View>
    </Sheet>
  );
}
