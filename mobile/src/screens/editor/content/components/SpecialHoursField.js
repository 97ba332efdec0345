import { View } from 'react-native';
import { Button } from '#components/Button';
import { DateInput } from '#components/form/DateField';
import { asField, FieldFrame } from '#components/form/Field';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';
import { HoursInput } from './HoursField';

function Period({ name, period, error, onChange, onRemove }) {
  const t = useText();
  const setting = (field) => (value) => onChange({ ...period, [field]: value });
  return (
    <View style={styles.period}>
      <View style={layout.wrap}>
        {['from', 'to'].map((end) => (
          <DateInput
            key={end}
            label={t(`editor.hours.ends.${end}`, { name })}
            value={period[end]}
            error={!period[end] && error}
            onChange={setting(end)}
            style={styles.part}
          />
        ))}
      </View>
      <HoursInput
        label={t('editor.hours.during', { name })}
        hint={t('editor.hours.off')}
        prefix={name}
        value={period.hours}
        onChange={setting('hours')}
      />
      <Button kind="text" small icon="close" style={layout.start} onPress={onRemove}>
        {t('editor.hours.removePeriod', { name })}
      </Button>
    </View>
  );
}

export const SpecialHoursField = asField(function SpecialHoursInput({ value: periods, onChange, ...frame }) {
  const t = useText();
  return (
    <FieldFrame {...frame}>
      {periods.map((period, index) => (
        <Period
          key={index}
          name={t('editor.hours.period', { number: index + 1 })}
          period={period}
          error={frame.error}
          onChange={(next) => onChange(periods.map((other) => (other === period ? next : other)))}
          onRemove={() => onChange(periods.filter((other) => other !== period))}
        />
      ))}
      <View style={layout.wrap}>
        <Button
          kind="tonal"
          small
          icon="plus"
          onPress={() => onChange([...periods, { from: null, to: null, hours: null }])}
        >
          {t('editor.hours.addPeriod')}
        </Button>
      </View>
    </FieldFrame>
  );
});
