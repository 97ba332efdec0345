import { View } from 'react-native';
import { layout } from '#styles/layout';
import { Chip, ChipChoice } from '../Chips';
import { asField, FieldFrame } from './Field';

/** One of a few `options`, as chips. */
export function ChoiceInput({ label, hint, error, options, value, onChange }) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        <ChipChoice options={options} value={value} onChange={onChange} />
      </View>
    </FieldFrame>
  );
}

export function CheckInput({ label, hint, error, value, onChange }) {
  return (
    <FieldFrame hint={hint} error={error}>
      <View style={layout.wrap}>
        <Chip
          selected={Boolean(value)}
          icon={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          onPress={() => onChange(!value)}
        >
          {label}
        </Chip>
      </View>
    </FieldFrame>
  );
}

export const ChoiceField = asField(ChoiceInput);
export const CheckField = asField(CheckInput);
