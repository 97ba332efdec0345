import { readTypedNumber } from '@visitor-companion/rules/spending/typedNumber.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { TextInput, View } from 'react-native';
import { FieldFrame } from '#components/form/Field';
import { IconButton } from '#components/IconButton';
import { useText } from '#hooks/useText';
import { styles } from '../index.styles';

const REPEAT_MS = 90;

/** A number to type, or to move by `step` with two buttons that repeat while held. `whole` refuses fractions. */
export function Stepper({ label, hint, value, min, max, step = 1, whole, onChange }) {
  const t = useText();
  const [typed, setTyped] = useState(null);
  const [held, setHeld] = useState(0);

  function numberIn(text) {
    const number = Number(readTypedNumber(text).value ?? NaN);
    return number >= min && number <= max && (!whole || Number.isInteger(number)) ? number : undefined;
  }

  function type(text) {
    setTyped(text);
    if (numberIn(text) !== undefined) onChange(numberIn(text));
  }

  function move(direction) {
    const steps = direction > 0 ? Math.floor(value / step) + 1 : Math.ceil(value / step) - 1;
    setTyped(null);
    onChange(Math.min(max, Math.max(min, steps * step)));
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
  const wrong = Boolean(typed) && numberIn(typed) === undefined;
  // A phone keeps the focus here while a chip is tapped, so the value may have moved on from what was typed.
  const showsTyped = typed !== null && (numberIn(typed) ?? value) === value;

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={wrong && t(whole ? 'connect.need.wholeRange' : 'connect.need.range', { min, max })}
      style={styles.stepperFrame}
    >
      <View style={styles.stepper}>
        {stepButton(-1, 'minus', t('connect.need.less', { label }))}
        <TextInput
          aria-label={label}
          aria-invalid={wrong}
          inputMode={whole ? 'numeric' : 'decimal'}
          maxLength={6}
          selectTextOnFocus
          value={showsTyped ? typed : String(value)}
          onChangeText={type}
          onBlur={() => setTyped(null)}
          style={styles.stepperInput}
        />
        {stepButton(1, 'plus', t('connect.need.more', { label }))}
      </View>
    </FieldFrame>
  );
}
