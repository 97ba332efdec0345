import { View } from 'react-native';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { ChipChoice } from '../Chips';
import { travellerName } from './words';

/** Chooses one of several `travellers` by index. A first name is enough where nobody else has it. */
export function TravellerChips({ travellers, index, iconOf, onChange }) {
  const t = useText();
  if (travellers.length < 2) return null;
  const firstNames = travellers.map((one) => one.given_names?.split(' ')[0]);
  const isOwn = (name) => name && firstNames.indexOf(name) === firstNames.lastIndexOf(name);
  const options = travellers.map((one, at) => ({
    value: at,
    label: isOwn(firstNames[at]) ? firstNames[at] : travellerName(one, at),
    icon: iconOf?.(one, at),
  }));
  return (
    <View role="radiogroup" aria-label={t('family.travellers')} style={layout.wrap}>
      <ChipChoice options={options} value={index} onChange={onChange} />
    </View>
  );
}
