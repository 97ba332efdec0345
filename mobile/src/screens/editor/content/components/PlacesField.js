import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { asField, FieldFrame } from '#components/form/Field';
import { IconButton } from '#components/IconButton';
import { PlacePicker } from '#components/places/PlacePicker';
import { IconRow } from '#components/Rows';
import { usePlaces } from '#hooks/usePlaces';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { layout } from '#styles/layout';

export const PlacesField = asField(function PlacesInput({ value: ids, onChange, ...frame }) {
  const t = useText();
  const { byId, loading } = usePlaces();
  const [picking, setPicking] = useState(false);
  const nameOf = (id) =>
    byId.has(id) ? localised(byId.get(id), 'name') : t(loading ? 'common.loading' : 'editor.deletedPlace');

  function pick({ id }) {
    setPicking(false);
    onChange([...new Set([...ids, id])]);
  }

  return (
    <FieldFrame {...frame}>
      {ids.map((id) => (
        <View key={id} style={layout.row}>
          <View style={layout.fill}>
            <IconRow icon="map-marker-outline">{nameOf(id)}</IconRow>
          </View>
          <IconButton
            icon="close"
            label={t('editor.removePlace', { name: nameOf(id) })}
            onPress={() => onChange(ids.filter((other) => other !== id))}
          />
        </View>
      ))}
      <Button kind="tonal" small icon="plus" style={layout.start} onPress={() => setPicking(true)}>
        {t('editor.linkPlace')}
      </Button>
      {picking && <PlacePicker title={frame.label} onPick={pick} onClose={() => setPicking(false)} />}
    </FieldFrame>
  );
});
