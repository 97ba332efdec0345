import { addDays, isDate } from '@visitor-companion/rules/common/dates.js';
import { useState } from 'react';
import { Button } from '#components/Button';
import { DateField } from '#components/form/DateField';
import { TextField } from '#components/form/TextField';
import { Notice } from '#components/Notice';
import { PlacePicker } from '#components/places/PlacePicker';
import { StayOffer } from '#components/plan/StayOffer';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { localised } from '#i18n/format';
import { useStepForm } from '../hooks/useStepForm';
import { faultValues } from './Faults';
import { StepPage, useFieldProps } from './StepPage';

export function TravelStep({ wizard }) {
  const t = useText();
  const form = useStepForm(wizard);
  const field = useFieldProps(form);
  const [picking, setPicking] = useState(false);
  const { answers, faults, today } = wizard;

  function pickHotel(hotel) {
    setPicking(false);
    wizard.type({ stay_address: localised(hotel, 'name') });
  }
  const toExpiry = (
    <Button small kind="secondary" onPress={() => wizard.goToField('passport_expiry')}>
      {t('permit.wizard.fixExpiry')}
    </Button>
  );

  return (
    <StepPage wizard={wizard} form={form}>
      <DateField {...field('arrival_date')} min={today} />
      {faults.passport_expiry === 'expiry_too_soon' && (
        <Notice tone="danger" actions={toExpiry}>
          {errorText('expiry_too_soon', faultValues(answers))}
        </Notice>
      )}
      <DateField
        {...field('departure_date')}
        min={addDays(isDate(answers.arrival_date) ? answers.arrival_date : today, 1)}
      />
      {/* Autofill would offer the visitor's home address. */}
      <TextField {...field('stay_address')} hint={t('permit.wizard.addressHint')} multiline autoComplete="off" />
      <StayOffer
        from={isDate(answers.arrival_date) ? answers.arrival_date : today}
        value={answers.stay_address}
        onTake={(stay_address) => wizard.type({ stay_address })}
      />
      <Button kind="tonal" icon="bed-outline" onPress={() => setPicking(true)}>
        {t('permit.wizard.pickHotel')}
      </Button>
      {picking && (
        <PlacePicker
          title={t('permit.wizard.pickHotel')}
          section="stay"
          onPick={pickHotel}
          onClose={() => setPicking(false)}
        />
      )}
    </StepPage>
  );
}
