import { pastedDate } from '@visitor-companion/rules/permit/wizard.js';
import { useImperativeHandle, useRef } from 'react';
import { Platform, View } from 'react-native';
import { asField, FieldFrame, fieldStyles } from '#components/form/Field';
import { TextInput } from '#components/form/TextField';
import { Caption } from '#components/Text';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';
import { LEADS_ON } from './StepPage';

const BIRTHDAY_HINT = Platform.OS === 'web' ? 'bday' : 'birthdate';

/** A month may be typed as a passport prints it: AUG. */
const LENGTHS = { day: 2, month: 3, year: 4 };

function Part({ part, ...props }) {
  const t = useText();
  return (
    <View style={part === 'year' ? styles.year : layout.fill}>
      <Caption>{t(`permit.dateParts.${part}`)}</Caption>
      <TextInput {...props} />
    </View>
  );
}

/** A date that is known by heart or read off a page. The value is `year-month-day`, with each part as it was typed. */
function TypedDateInput({ ref, label, error, value, onChange, exampleYear, birthday, onSubmitEditing }) {
  const t = useText();
  const dayBox = useRef();
  const monthBox = useRef();
  const yearBox = useRef();
  useImperativeHandle(ref, () => ({ focus: () => dayBox.current.focus() }));
  const [year = '', month = '', day = ''] = (value ?? '').split('-');
  const typed = { year, month, day };

  // The boxes have no `maxLength`, which would cut a pasted date short. It may be pasted after what a box holds.
  function change(part, text) {
    const pasted = pastedDate(text) ?? pastedDate(text.slice(typed[part].length));
    const parts = Object.values(pasted ?? { ...typed, [part]: text.replace(/[-/.\s]/g, '').slice(0, LENGTHS[part]) });
    onChange(parts.some(Boolean) ? parts.join('-') : null);
  }

  const box = (part) => ({
    'aria-label': `${label}: ${t(`permit.dateParts.${part}`)}`,
    'aria-invalid': Boolean(error),
    part,
    value: typed[part],
    onChange: (text) => change(part, text),
    inputMode: 'numeric',
    autoComplete: birthday ? `${BIRTHDAY_HINT}-${part}` : 'off',
    leftToRight: true,
    outlineStyle: error ? fieldStyles.wrong : undefined,
  });

  return (
    <FieldFrame label={label} error={error} hint={t('permit.wizard.dateHint', { year: exampleYear })}>
      <View style={styles.dateParts}>
        <Part {...box('day')} {...LEADS_ON} ref={dayBox} onSubmitEditing={() => monthBox.current.focus()} />
        <Part {...box('month')} {...LEADS_ON} ref={monthBox} onSubmitEditing={() => yearBox.current.focus()} />
        <Part {...box('year')} enterKeyHint="done" ref={yearBox} onSubmitEditing={onSubmitEditing} />
      </View>
    </FieldFrame>
  );
}

export const TypedDateField = asField(TypedDateInput);
