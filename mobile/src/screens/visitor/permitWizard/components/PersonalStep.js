import { NATIONALITIES } from '@visitor-companion/rules/common/countries.js';
import { machineSpelling, withOneName } from '@visitor-companion/rules/permit/wizard.js';
import { useState } from 'react';
import { Button } from '#components/Button';
import { CheckInput } from '#components/form/ChoiceField';
import { SelectField } from '#components/form/SelectField';
import { TextField } from '#components/form/TextField';
import { useText } from '#hooks/useText';
import { countryOptions } from '#i18n/countries';
import { useStepForm } from '../hooks/useStepForm';
import { FillFromPassport } from './FillFromPassport';
import { LEADS_ON, StepPage, useFieldProps } from './StepPage';
import { TypedDateField } from './TypedDateField';

function NameField({ wizard, then, ...props }) {
  const t = useText();
  const spelling = machineSpelling(wizard.answers[props.name]);
  return (
    <>
      <TextField
        autoCapitalize="words"
        autoCorrect={false}
        {...LEADS_ON}
        onSubmitEditing={() => props.form.setFocus(then)}
        {...props}
      />
      {spelling && (
        <Button small kind="tonal" icon="auto-fix" onPress={() => wizard.type({ [props.name]: spelling })}>
          {t('permit.wizard.useSpelling', { name: spelling })}
        </Button>
      )}
    </>
  );
}

export function PersonalStep({ wizard }) {
  const t = useText();
  const form = useStepForm(wizard);
  const field = useFieldProps(form);
  const [nationalities] = useState(() => countryOptions(NATIONALITIES));
  const oneName = wizard.answers.one_name;
  const setOneName = (on) => wizard.type(withOneName(wizard.answers, on));

  return (
    <StepPage wizard={wizard} form={form}>
      <FillFromPassport wizard={wizard} />
      {!oneName && (
        <NameField
          {...field('given_names')}
          wizard={wizard}
          then="surname"
          autoComplete="given-name"
          hint={t('permit.wizard.asInPassport')}
        />
      )}
      <NameField
        {...field('surname')}
        wizard={wizard}
        then="date_of_birth"
        autoComplete="family-name"
        hint={oneName && t('permit.wizard.oneNameHint')}
      />
      <CheckInput label={t('permit.wizard.oneName')} value={oneName} onChange={setOneName} />
      <TypedDateField {...field('date_of_birth')} birthday exampleYear={1985} />
      <SelectField {...field('nationality')} options={nationalities} />
    </StepPage>
  );
}
