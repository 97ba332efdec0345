import { View } from 'react-native';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { IconButton } from '../IconButton';
import { asField, FieldFrame } from './Field';
import { SystemPicker } from './SystemPicker';

/** The system's picker for a `YYYY-MM-DD` date, or with `mode="time"` an `HH:MM` time. `min` is the earliest date. */
export function DateInput({ mode = 'date', hint, clearable, style, ...props }) {
  const t = useText();
  return (
    <FieldFrame label={props.label} hint={hint} error={props.error} style={style}>
      <View style={layout.row}>
        <SystemPicker mode={mode} {...props} />
        {clearable && props.value ? (
          <IconButton icon="close" label={t('common.clear')} onPress={() => props.onChange(null)} />
        ) : null}
      </View>
    </FieldFrame>
  );
}

export const DateField = asField(DateInput);
