import { openPaths } from '@visitor-companion/rules/permit/corrections.js';
import { splitPath, travellersOf } from '@visitor-companion/rules/permit/travellers.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { Chip } from '../Chips';
import { FieldFrame } from '../form/Field';
import { TravellerChips } from './TravellerChips';

/** Chooses any of an application's answers and documents that can still be corrected. `value` is their paths. */
export function PathChoice({ application, startAt = 0, label, error, value, onChange }) {
  const t = useText();
  const [index, setIndex] = useState(startAt);
  const travellers = travellersOf(application);
  const places = openPaths(application).map((path) => ({ path, ...splitPath(path) }));
  const toggle = (path) => onChange(value.includes(path) ? value.filter((other) => other !== path) : [...value, path]);
  const hasChosen = (at) => places.some((one) => !one.shared && one.index === at && value.includes(one.path));
  return (
    <>
      <TravellerChips
        travellers={travellers}
        index={index}
        onChange={setIndex}
        iconOf={(_, at) => (hasChosen(at) ? 'check' : 'account-outline')}
      />
      <FieldFrame label={label} error={error}>
        <View style={layout.wrap}>
          {places
            .filter((one) => one.shared || one.index === index)
            .map(({ path, field }) => (
              <Chip
                key={path}

                selected={value.includes(path)}
                onPress={() => toggle(path)}
              >
                {t(`permit.fields.${field}`)}
              </Chip>
            ))}
        </View>
      </FieldFrame>
    </>
  );
}
