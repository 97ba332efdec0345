import { isInQatar } from '@visitor-companion/rules/common/geo.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { PinPicker } from '#components/map/PinPicker';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';

/** Sets a form's `lat` and `lng` on the map, starting from what they hold. */
export function PointButton({ form }) {
  const t = useText();
  const [picking, setPicking] = useState(false);
  const [lat, lng] = form.getValues(['lat', 'lng']).map(Number);

  function pick(point) {
    for (const name of ['lat', 'lng']) form.setValue(name, Number(point[name].toFixed(6)), { shouldDirty: true });
    if (form.formState.isSubmitted) form.trigger(['lat', 'lng']);
    setPicking(false);
  }

  return (
    <View style={layout.wrap}>
      <Button kind="tonal" icon="map-marker" onPress={() => setPicking(true)}>
        {t('editor.setOnMap')}
      </Button>
      {picking && (
        <PinPicker
          title={t('editor.setOnMap')}
          near={isInQatar({ lat, lng }) ? { lat, lng } : undefined}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
