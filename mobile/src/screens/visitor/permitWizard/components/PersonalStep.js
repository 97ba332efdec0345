import { NATIONALITIES } from '@visitor-companion/rules/common/countries.js';
import { machineSpelling, withOneName } from '@visitor-companion/rules/permit/wizard.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { CheckInput } from '#components/form/ChoiceField';
import { SelectField } from '#components/form/SelectField';
import { TextField } from '#components/form/TextField';
import { useText } from '#hooks/useText';
import { countryOptions } from '#i18n/countries';
import { layout } from '#styles/layout';
import { useStepForm } from '../hooks/useStepForm';
import { FillFromPassport } from './FillFromPassport';
import { LEADS_ON, StepPage, useFieldProps } from './StepPage';
import { ChangeTravellers, WhoIsShown } from './Travellers';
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
  // Autofill knows only the phone's owner.
  const own = wizard.index === 0;
  const setOneName = (on) => wizard.type(withOneName(wizard.answers, on));

  return (
    <StepPage wizard={wizard} form={form}>
      <View style={layout.stack}>
        <WhoIsShown wizard={wizard} />
        <ChangeTravellers wizard={wizard} />
      </View>
      <FillFromPassport wizard={wizard} />
      {!oneName && (
        <NameField
          {...field('given_names')}
          wizard={wizard}
          then="surname"
          autoComplete={own ? 'given-name' : 'off'}
          hint={t('permit.wizard.asInPassport')}
        />
      )}
      <NameField
        {...field('surname')}
        wizard={wizard}
        then="date_of_birth"
        autoComplete={own ? 'family-name' : 'off'}
        hint={oneName && t('permit.wizard.oneNameHint')}
      />
      <CheckInput label={t(own ? 'permit.wizard.oneName' : 'family.oneName')} value={oneName} onChange={setOneName} />
      <TypedDateField {...field('date_of_birth')} birthday={own} exampleYear={1985} />
      <SelectField {...field('nationality')} options={nationalities} />
    </StepPage>
  );
}
