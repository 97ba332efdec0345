import { useImperativeHandle, useRef } from 'react';
import { Platform, View } from 'react-native';
import { asField, FieldFrame, fieldStyles } from '../../../../components/form/Field';
import { TextInput } from '../../../../components/form/TextField';
import { Text } from '../../../../components/Text';
import { useText } from '../../../../hooks/useText';
import { layout } from '../../../../styles/layout';
import { styles } from '../index.styles';
import { LEADS_ON } from './StepPage';

const BIRTHDAY_HINT = Platform.OS === 'web' ? 'bday' : 'birthdate';

/** A date that is known by heart or read off a page. The value is `year-month-day`, with each part as it was typed. */
function TypedDateInput({ ref, label, error, value, onChange, exampleYear, birthday, onSubmitEditing }) {
  const t = useText();
  const dayBox = useRef();
  const monthBox = useRef();
  const yearBox = useRef();
  useImperativeHandle(ref, () => ({ focus: () => dayBox.current.focus() }));
  const [year = '', month = '', day = ''] = (value ?? '').split('-');
  const typed = { year, month, day };

  function change(part, text) {
    const parts = Object.values({ ...typed, [part]: text.replace(/[-/.\s]/g, '') });
    onChange(parts.some(Boolean) ? parts.join('-') : null);
  }

  const box = (part) => ({
    'aria-label': `${label}: ${t(`permit.dateParts.${part}`)}`,
    'aria-invalid': Boolean(error),
    value: typed[part],
    onChange: (text) => change(part, text),
    inputMode: 'numeric',
    autoComplete: birthday ? `${BIRTHDAY_HINT}-${part}` : 'off',
    leftToRight: true,
    outlineStyle: error ? fieldStyles.wrong : undefined,
  });
  const caption = (part) => (
    <Text variant="caption" soft>
      {t(`permit.dateParts.${part}`)}
    </Text>
  );

  return (
    <FieldFrame label={label} error={error} hint={t('permit.wizard.dateHint', { year: exampleYear })}>
      <View style={styles.dateParts}>
        <View style={layout.fill}>
          {caption('day')}
          <TextInput
            {...box('day')}
            ref={dayBox}
            maxLength={2}
            {...LEADS_ON}
            onSubmitEditing={() => monthBox.current.focus()}
          />
        </View>
        <View style={layout.fill}>
          {caption('month')}
          <TextInput
            {...box('month')}
            ref={monthBox}
            maxLength={3}
            {...LEADS_ON}
            onSubmitEditing={() => yearBox.current.focus()}
          />
        </View>
        <View style={styles.year}>
          {caption('year')}
          <TextInput
            {...box('year')}
            ref={yearBox}
            maxLength={4}
            enterKeyHint="done"
            onSubmitEditing={onSubmitEditing}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

export const TypedDateField = asField(TypedDateInput);
