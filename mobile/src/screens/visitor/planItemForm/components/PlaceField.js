import { placeFields } from '@visitor-companion/rules/plan/days.js';
import { slotFor } from '@visitor-companion/rules/plan/order.js';
import { stopsOf } from '@visitor-companion/rules/plan/stops.js';
import { useState } from 'react';
import { View } from 'react-native';
import { FieldFrame } from '#components/form/Field';
import { PressableBox } from '#components/form/PressableBox';
import { IconButton } from '#components/IconButton';
import { PlacePicker } from '#components/places/PlacePicker';
import { itemWords } from '#components/plan/words';
import { usePlaces } from '#hooks/usePlaces';
import { useText } from '#hooks/useText';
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
  const [picking, setPicking] = useState(false);
  const label = t('plan.form.place');
  function pick(picked) {
    setPicking(false);
    onChange(placeFields(picked));
  }

  return (
    <FieldFrame label={label} hint={values.place_id && !place ? t('plan.retired') : undefined}>
      <View style={layout.row}>
        <PressableBox
          label={label}
          shown={values.place_id && itemWords(values, place).title}
          icon="magnify"
          onPress={() => setPicking(true)}
        />
        {values.place_id && <IconButton icon="close" label={t('plan.form.removePlace')} onPress={() => pick()} />}
      </View>
      {picking && (
        <PlacePicker
          bySection
          title={t('plan.form.choosePlace')}
          near={previousPlace(values, itemId, byId)}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
