import { readTypedNumber } from '@visitor-companion/rules/spending/typedNumber.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { TextInput, View } from 'react-native';
import { FieldFrame } from '#components/form/Field';
import { Readings } from '#components/form/Readings';
import { IconButton } from '#components/IconButton';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { styles } from '../index.styles';

const REPEAT_MS = 90;

/**
 * A number to type, or to move by `step` with two buttons that repeat while held. `whole` refuses fractions.
 * Wrong text gives NaN, so that the 40 on the way to 400 is not left standing.
 */
export function Stepper({ label, hint, value, min, max, step = 1, whole, onChange }) {
  const t = useText();
  const [typed, setTyped] = useState(null);
  const [held, setHeld] = useState(0);

  const fits = (number) => number >= min && number <= max && (!whole || Number.isInteger(number));
  const read = (text) => readTypedNumber(text, { decimals: 2 });

  function numberIn(text) {
    const number = Number(read(text).value ?? NaN);
    return fits(number) ? number : NaN;
  }

  function type(text) {
    setTyped(text);
    onChange(numberIn(text));
  }

  function move(direction) {
    const steps = direction > 0 ? Math.floor(value / step) + 1 : Math.ceil(value / step) - 1;
    setTyped(null);
    onChange(Math.min(max, Math.max(min, steps * step || 0)));
  }

  const repeat = useEffectEvent(move);
  useEffect(() => {
    if (!held) return undefined;
    const timer = setInterval(() => repeat(held), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  const stepButton = (direction, icon, name) => (
    <IconButton
      icon={icon}
      label={name}
      onPress={() => move(direction)}
      onLongPress={() => setHeld(direction)}
      onPressOut={() => setHeld(0)}
    />
  );
  // A phone keeps the focus here while a chip is tapped, so the value may have moved on from what was typed.
  const showsTyped = typed !== null && Object.is(numberIn(typed), value);
  const wrong = showsTyped && Number.isNaN(value);
  const { choices = [] } = wrong ? read(typed) : {};
  const readings = choices.map(Number).every(fits) ? choices : [];
  const error = readings.length
    ? errorText('ambiguous_number')
    : t(whole ? 'connect.need.wholeRange' : 'connect.need.range', { min, max });

  return (
    <View style={styles.stepperFrame}>
      <FieldFrame label={label} hint={hint} error={wrong && error}>
        <View style={styles.stepper}>
          {stepButton(-1, 'minus', t('connect.need.less', { label }))}
          <TextInput
            aria-label={label}
            aria-invalid={wrong}
            inputMode={whole ? 'numeric' : 'decimal'}
            maxLength={12}
            selectTextOnFocus
            value={showsTyped ? typed : String(Number.isNaN(value) ? '' : value)}
            onChangeText={type}
            onBlur={() => wrong || setTyped(null)}
            style={styles.stepperInput}
          />
          {stepButton(1, 'plus', t('connect.need.more', { label }))}
        </View>
      </FieldFrame>
      <Readings readings={readings} onChoose={type} />
    </View>
  );
}
