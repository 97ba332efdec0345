import { MOST_STEPS, STEP_ACTIONS } from '@visitor-companion/rules/emergency/guides.js';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { FieldFrame } from '#components/form/Field';
import { SelectField } from '#components/form/SelectField';
import { TextField } from '#components/form/TextField';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';

/** A guide's steps, each with its words in both languages and the button that the visitor gets. */
export function StepsField({ form, name, label }) {
  const t = useText();
  const { fields, append, remove, swap } = useFieldArray({ control: form.control, name });
  const error = form.formState.errors[name];
  const code = error?.message ?? error?.root?.message;
  const options = [
    { value: null, label: t('editor.choices.none') },
    ...STEP_ACTIONS.map((value) => ({ value, label: t(`guides.actions.${value}`) })),
  ];

  return (
    <FieldFrame label={label} error={code && errorText(code)}>
      {fields.map(({ id }, index) => {
        const words = (key) => t(`editor.steps.${key}`, { number: index + 1 });
        const field = (part) => ({ form, name: `${name}.${index}.${part}`, label: words(part) });
        return (
          <View key={id} style={styles.period}>
            <TextField {...field('text_en')} multiline />
            <TextField {...field('text_ar')} multiline />
            <SelectField {...field('action')} options={options} />
            <View style={layout.wrap}>
              {index > 0 && (
                <Button kind="text" small icon="arrow-up" onPress={() => swap(index, index - 1)}>
                  {words('raise')}
                </Button>
              )}
              <Button kind="text" small icon="close" onPress={() => remove(index)}>
                {words('remove')}
              </Button>
            </View>
          </View>
        );
      })}
      <View style={layout.wrap}>
        <Button
          kind="tonal"
          small
          icon="plus"
          disabled={fields.length >= MOST_STEPS}
          onPress={() => append({ text_en: '', text_ar: '', action: null })}
        >
          {t('editor.steps.add')}
        </Button>
      </View>
    </FieldFrame>
  );
}
