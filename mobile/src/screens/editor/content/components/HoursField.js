import { hoursOf, parseHours, printHours } from '@visitor-companion/rules/content/hoursText.js';
import { useState } from 'react';
import { View } from 'react-native';
import { asField } from '#components/form/Field';
import { TextInput, VERBATIM } from '#components/form/TextField';
import { layout } from '#styles/layout';
import { WeekEditor } from './WeekEditor';

const EXAMPLE = 'Sa-Th 09:00-22:00; Fr 16:00-22:00';

/**
 * One week, as a line of text and as seven rows that follow each other. Text that cannot be read is passed on as it
 * is, so that the schema refuses it and nothing typed is dropped. With no text the hours are null.
 */
export function HoursInput({ label, hint, error, prefix, value, onChange }) {
  const [typed, setTyped] = useState();
  const readable = typeof value !== 'string';

  function type(text) {
    const read = parseHours(text);
    const hours = read?.open_24_7 ? hoursOf(() => [['00:00', '24:00']]) : read ? read.hours : text;
    setTyped({ text, hours: JSON.stringify(hours) });
    onChange(hours);
  }

  return (
    <View style={layout.stack}>
      <TextInput
        label={label}
        hint={hint}
        error={error}
        placeholder={EXAMPLE}
        value={typed?.hours === JSON.stringify(value) ? typed.text : readable ? printHours({ hours: value }) : value}
        onChange={type}
        {...VERBATIM}
      />
      <View>
        <WeekEditor hours={readable ? value : null} prefix={prefix} error={error} onChange={onChange} />
      </View>
    </View>
  );
}

export const HoursField = asField(HoursInput);
