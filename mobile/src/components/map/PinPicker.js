import { CENTRAL_DOHA, coordinatesOf, isInQatar, readCoordinates } from '@visitor-companion/rules/common/geo.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { layout } from '#styles/layout';
import { colours, size, space } from '#styles/theme';
import { Button } from '../Button';
import { TextInput } from '../form/TextField';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { MapPanel } from './MapPanel';

const PIN_SIZE = size.touch;

/** A sheet to choose a point in Qatar: the map is dragged under a pin, or coordinates are pasted. It opens on `near`. */
export function PinPicker({ title, near = CENTRAL_DOHA, onPick, onClose }) {
  const t = useText();
  const [around, setAround] = useState(near);
  const [centre, setCentre] = useState(near);
  const [typed, setTyped] = useState();
  const point = typed === undefined ? centre : readCoordinates(typed);
  const fault = point ? !isInQatar(point) && 'pin_outside' : 'bad_coordinates';

  function type(text) {
    setTyped(text);
    const read = readCoordinates(text);
    if (read && isInQatar(read)) setAround(read);
  }

  const use = (
    <Button disabled={Boolean(fault)} onPress={() => onPick(readCoordinates(coordinatesOf(point)))}>
      {t('bookings.pin.use')}
    </Button>
  );
  return (
    <Sheet title={title} onClose={onClose} actions={use} tall>
      <View
        style={layout.fill}
        onStartShouldSetResponderCapture={() => void setTyped(undefined)}
        onKeyDownCapture={() => setTyped(undefined)}
      >
        <MapPanel key={coordinatesOf(around)} around={around} onCentre={setCentre}>
          <View style={styles.over}>
            <Icon name="map-marker" size={PIN_SIZE} colour={colours.accent} />
          </View>
        </MapPanel>
      </View>
      <TextInput
        label={t('bookings.pin.coordinates')}
        hint={t('bookings.pin.hint')}
        error={fault && errorText(fault)}
        value={typed ?? coordinatesOf(centre)}
        onChange={type}
        selectTextOnFocus
        leftToRight
        style={styles.field}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The pin's tip is at the map's middle.
  over: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: PIN_SIZE - space.sm,
    pointerEvents: 'none',
  },
  field: { paddingHorizontal: space.lg, paddingTop: space.md },
});
