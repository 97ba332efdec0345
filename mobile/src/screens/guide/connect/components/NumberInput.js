import { readTypedNumber } from '@visitor-companion/rules/spending/typedNumber.js';
import { Readings } from '#components/form/Readings';
import { TextInput } from '#components/form/TextField';
import { errorText } from '#i18n';

/** Decimal text of 0 or more, or null where `typed` is blank, wrong or has two readings. */
export function numberIn(typed, decimals) {
  const { value } = readTypedNumber(typed, { decimals });
  return value && !value.startsWith('-') ? value : null;
}

/** A number that is used as it is typed, with no button to save it. Read `value` with `numberIn`. */
export function NumberInput({ value, decimals, onChange, ...props }) {
  const { error = 'bad_number', choices = [] } = readTypedNumber(value, { decimals });
  const wrong = Boolean(value.trim()) && numberIn(value, decimals) === null;
  return (
    <>
      <TextInput
        inputMode="decimal"
        leftToRight
        maxLength={12}
        error={wrong && errorText(error)}
        {...{ value, onChange, ...props }}
      />
      <Readings readings={choices} onChoose={onChange} />
    </>
  );
}
