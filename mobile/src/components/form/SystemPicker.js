import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useText } from '#hooks/useText';
import { i18n } from '#i18n';
import { formatDate } from '#i18n/format';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { PressableBox } from './PressableBox';

// The picker works in the phone's zone. Local noon in and local fields out keep the day from moving.
const local = (date, time = '12:00') => new Date(`${date}T${time}:00`);
const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function SystemPicker({ ref, mode, label, error, value, min, onChange }) {
  const t = useText();
  const [picked, setPicked] = useState();
  const options = { mode, minimumDate: min ? local(min, '00:00') : undefined };
  const commit = (date) => onChange(format(date, PATTERNS[mode]));

  function open() {
    const start =
      mode === 'time' ? local('2027-01-15', value || undefined) : local(value || min || qatarDate(new Date()));
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({
        ...options,
        value: start,
        is24Hour: true,
        onValueChange: (_, date) => commit(date),
      });
    else setPicked(start);
  }

  function done() {
    commit(picked);
    setPicked(undefined);
  }

  return (
    <>
      <PressableBox
        ref={ref}
        label={label}
        shown={value && mode === 'date' ? formatDate(value) : value}
        icon={mode === 'date' ? 'calendar' : 'clock-outline'}
        error={error}
        onPress={open}
      />
      {picked && (
        <Sheet
          title={label}
          onClose={() => setPicked(undefined)}
          actions={<Button onPress={done}>{t('common.done')}</Button>}
        >
          <DateTimePicker
            {...options}
            testID="system-picker"
            value={picked}
            display="spinner"
            themeVariant="light"
            locale={i18n.language}
            onValueChange={(_, date) => setPicked(date)}
          />
        </Sheet>
      )}
    </>
  );
}
