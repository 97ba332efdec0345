import { PERSON_DOCUMENTS } from '@visitor-companion/rules/permit/travellers.js';
import { Button } from '#components/Button';
import { TextField } from '#components/form/TextField';
import { useText } from '#hooks/useText';
import { useStepForm } from '../hooks/useStepForm';
import { faultValues } from './Faults';
import { FillFromPassport } from './FillFromPassport';
import { LEADS_ON, StepPage, useFieldProps } from './StepPage';
import { StepDocuments, WhoIsShown } from './Travellers';
import { TypedDateField } from './TypedDateField';

export function PassportStep({ wizard }) {
  const t = useText();
  const form = useStepForm(wizard);
  const field = useFieldProps(form);

  return (
    <StepPage wizard={wizard} form={form}>
      <WhoIsShown wizard={wizard} />
      <TextField
        {...field('passport_number')}
        hint={t('permit.wizard.numberHint')}
        leftToRight
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...LEADS_ON}
        onSubmitEditing={() => form.setFocus('passport_expiry')}
      />
      <TypedDateField
        {...field('passport_expiry')}
        exampleYear={Number(wizard.today.slice(0, 4)) + 5}
        errorValues={faultValues(wizard.answers)}
        onSubmitEditing={form.submit(wizard.next)}
      />
      {form.formState.errors.passport_expiry?.message === 'expiry_too_soon' && (
        <Button small kind="secondary" onPress={() => wizard.goToField('arrival_date')}>
          {t('permit.wizard.fixArrival')}
        </Button>
      )}
      <FillFromPassport wizard={wizard} />
      <StepDocuments wizard={wizard} kinds={PERSON_DOCUMENTS} />
    </StepPage>
  );
}
