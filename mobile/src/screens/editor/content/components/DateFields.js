import { qatarDate, qatarInstant, qatarMinutes, toMinutes, toTime } from '@visitor-companion/rules/common/dates.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { DateInput } from '#components/form/DateField';
import { asField, FieldFrame } from '#components/form/Field';
import { SystemPicker } from '#components/form/SystemPicker';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';

export const CheckedOnField = asField(function CheckedOnInput(props) {
  const t = useText();
  return (
    <>
      <DateInput {...props} clearable />
      <View style={layout.wrap}>
        <Button kind="text" small icon="calendar-check" onPress={() => props.onChange(qatarDate(new Date()))}>
          {t('editor.checkedToday')}
        </Button>
      </View>
    </>
  );
});

const partsOf = (at) => ({ date: qatarDate(at), time: toTime(qatarMinutes(at)) });

/** A date and a time in Qatar. While either is being typed the value is null, and the other is kept here. */
export const InstantField = asField(function InstantInput({ label, hint, error, value, onChange }) {
  const t = useText();
  const [typed, setTyped] = useState({});
  const parts = value ? partsOf(new Date(value)) : typed;

  function change(changes) {
    const { date, time } = { ...parts, ...changes };
    setTyped({ date, time });
    onChange(date && time ? qatarInstant(date, toMinutes(time)).toISOString() : null);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={layout.wrap}>
        {['date', 'time'].map((mode) => (
          <View key={mode} style={[layout.row, styles.part]}>
            <SystemPicker
              mode={mode}
              label={`${label}: ${t(`editor.publishing.${mode}`)}`}
              error={error}
              value={parts[mode]}
              onChange={(part) => change({ [mode]: part })}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
});
