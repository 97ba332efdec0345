import { readingsOf } from '@visitor-companion/rules/spending/schemas.js';
import { useWatch } from 'react-hook-form';
import { Readings } from '#components/form/Readings';
import { TextField } from '#components/form/TextField';
import { errorText } from '#i18n';

/** The amount or the rate. Once a save has stopped at a number with two readings, it asks which was meant. */
export function NumberField({ form, name, ...props }) {
  const typed = useWatch({ control: form.control });
  const readings = form.formState.errors[name] ? readingsOf(typed, name) : [];
  const question = readings.length > 0 && { error: errorText('ambiguous_number') };
  return (
    <>
      <TextField form={form} name={name} inputMode="decimal" leftToRight {...props} {...question} />
      <Readings
        readings={readings}
        onChoose={(reading) => form.setValue(name, reading, { shouldDirty: true, shouldValidate: true })}
      />
    </>
  );
}
