import { StyleSheet, unstable_createElement as createElement } from 'react-native-web';
import { colours, type } from '#styles/theme';
import { fieldStyles } from './Field';

const Input = (props) => createElement('input', props);

export function SystemPicker({ ref, mode, label, error, value, min, onChange }) {
  return (
    <Input
      ref={ref}
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value ?? ''}
      min={min}
      max={mode === 'date' ? '2199-12-31' : undefined}
      onChange={(event) => onChange(event.target.value || null)}
      style={[fieldStyles.box, styles.input, error && fieldStyles.wrong]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    boxSizing: 'border-box',
    borderStyle: 'solid',
    color: colours.text,
    fontFamily: 'System',
    fontSize: type.body.fontSize,
  },
});
