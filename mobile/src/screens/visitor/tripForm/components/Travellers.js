import { MAX_TRAVELLERS } from '@visitor-companion/rules/plan/schemas.js';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { CheckField } from '#components/form/ChoiceField';
import { TextField } from '#components/form/TextField';
import { IconButton } from '#components/IconButton';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';

export function Travellers({ form }) {
  const t = useText();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'travellers' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id}>
          <TextField
            form={form}
            name={`travellers.${index}.name`}
            label={t('plan.trip.traveller', { number: index + 1 })}
          />
          <View style={layout.between}>
            <CheckField form={form} name={`travellers.${index}.child`} label={t('plan.trip.child')} />
            <IconButton
              icon="close"
              label={t('plan.trip.removeTraveller', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
        </View>
      ))}
      {fields.length < MAX_TRAVELLERS && (
        <Button small kind="text" icon="account-plus-outline" onPress={() => append({ name: '', child: false })}>
          {t('plan.trip.addTraveller')}
        </Button>
      )}
    </>
  );
}
