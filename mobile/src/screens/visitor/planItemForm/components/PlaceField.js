import { coordinatesOf } from '@visitor-companion/rules/common/geo.js';
import { placeFields } from '@visitor-companion/rules/plan/days.js';
import { slotFor } from '@visitor-companion/rules/plan/order.js';
import { stopsOf } from '@visitor-companion/rules/plan/stops.js';
import { useState } from 'react';
import { View } from 'react-native';
import { FieldFrame } from '#components/form/Field';
import { PressableBox } from '#components/form/PressableBox';
import { IconButton } from '#components/IconButton';
import { PinPicker } from '#components/map/PinPicker';
import { PlacePicker } from '#components/places/PlacePicker';
import { itemWords } from '#components/plan/words';
import { LinkRow } from '#components/Rows';
import { usePlaces } from '#hooks/usePlaces';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { currentDay } from '#services/planChanges';
import { layout } from '#styles/layout';

function previousPlace(values, itemId, placesById) {
  const day = currentDay(values);
  const own = day.findIndex(({ id }) => id === itemId);
  const earlier = day.slice(0, own < 0 ? slotFor(day, values.time) : own).reverse();
  return stopsOf(earlier, placesById).find(({ place }) => place)?.place;
}

export function PlaceField({ stop: { item: values, place }, itemId, onChange }) {
  const t = useText();
  const { byId } = usePlaces();
  const [picking, setPicking] = useState();
  const own = place?.own ? place : undefined;
  const label = t('plan.form.place');
  function pick(picked) {
    setPicking(undefined);
    onChange(placeFields(picked));
  }

  return (
    <FieldFrame label={label} hint={values.place_id && !place ? t('plan.retired') : undefined}>
      <View style={layout.row}>
        <PressableBox
          label={label}
          shown={own ? leftToRight(coordinatesOf(own)) : values.place_id && itemWords(values, place).title}
          icon={own ? 'map-marker-outline' : 'magnify'}
          onPress={() => setPicking(own ? 'pin' : 'place')}
        />
        {(values.place_id || own) && (
          <IconButton icon="close" label={t('plan.form.removePlace')} onPress={() => pick()} />
        )}
      </View>
      {picking === 'place' && (
        <PlacePicker
          bySection
          title={t('plan.form.choosePlace')}
          near={previousPlace(values, itemId, byId)}
          onPick={pick}
          onClose={() => setPicking(undefined)}
        >
          <LinkRow
            icon="map-marker-plus-outline"
            title={t('bookings.pin.own')}
            hint={t('bookings.pin.ownHint')}
            onPress={() => setPicking('pin')}
          />
        </PlacePicker>
      )}
      {picking === 'pin' && (
        <PinPicker
          title={t('bookings.pin.own')}
          near={place ?? previousPlace(values, itemId, byId)}
          onPick={(point) => pick({ ...own, ...point, own: true })}
          onClose={() => setPicking(undefined)}
        />
      )}
    </FieldFrame>
  );
}
