import { View } from 'react-native';
import { layout } from '#styles/layout';
import { Button } from '../Button';

/** A button for each way to read a number such as `1,250`. */
export function Readings({ readings, onChoose }) {
  if (!readings.length) return null;
  return (
    <View style={layout.wrap}>
      {readings.map((reading) => (
        <Button key={reading} small kind="secondary" onPress={() => onChoose(reading)}>
          {reading}
        </Button>
      ))}
    </View>
  );
}
