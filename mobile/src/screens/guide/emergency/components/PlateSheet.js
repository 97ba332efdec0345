import { PLATE_PARTS, staySchema } from '@visitor-companion/rules/plan/bookings.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { TextField } from '#components/form/TextField';
import { FailureNotice } from '#components/Notice';
import { Sheet } from '#components/Sheet';
import { Hint } from '#components/Text';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';

const plateSchema = staySchema.pick(PLATE_PARTS);

/** Takes a plate's three numbers. It starts empty, so that the hotel's are never given as those of another building. */
export function PlateSheet({ plates, onClose }) {
  const t = useText();
  const form = useSchemaForm(plateSchema, { defaultValues: { zone: '', street: '', building: '' } });
  const saving = (keep) =>
    form.submit(async (plate) => {
      if (!PLATE_PARTS.some((part) => plate[part])) return form.setError('zone', { message: 'required' });
      await keep(plate);
      onClose();
    });

  return (
    <Sheet title={t('plate.title')} onClose={onClose}>
      <View style={[layout.row, styles.top]}>
        {PLATE_PARTS.map((name) => (
          <TextField
            key={name}
            form={form}
            name={name}
            label={t(`where.plateParts.${name}`)}
            inputMode="numeric"
            leftToRight
            style={layout.fill}
          />
        ))}
      </View>
      <FailureNotice error={form.failure} />
      <Button onPress={saving(plates.keepHere)}>{t('plate.here')}</Button>
      <Button kind="secondary" onPress={saving(plates.keepWithStay)}>
        {t('plate.stay')}
      </Button>
      <Hint>{t('plate.kept')}</Hint>
    </Sheet>
  );
}
