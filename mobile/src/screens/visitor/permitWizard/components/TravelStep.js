import { daysBetween, isDate } from '@visitor-companion/rules/common/dates.js';
import { fullName } from '@visitor-companion/rules/permit/answers.js';
import { SHARED_DOCUMENTS } from '@visitor-companion/rules/permit/travellers.js';
import { useState } from 'react';
import { Button } from '#components/Button';
import { DateField } from '#components/form/DateField';
import { TextField } from '#components/form/TextField';
import { Notice } from '#components/Notice';
import { StayCheck } from '#components/permit/StayCheck';
import { namesOf } from '#components/permit/words';
import { PlacePicker } from '#components/places/PlacePicker';
import { StayOffer } from '#components/plan/StayOffer';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { localised } from '#i18n/format';
import { useStepForm } from '../hooks/useStepForm';
import { faultValues } from './Faults';
import { StepPage, useFieldProps } from './StepPage';
import { StepDocuments } from './Travellers';

/** Questions the length of the stay, once for each nationality among the travellers. */
function StayChecks({ travellers }) {
  const t = useText();
  const [{ arrival_date: arrival, departure_date: departure }] = travellers;
  if (!isDate(arrival) || !isDate(departure) || departure < arrival) return null;
  const stay = { days: daysBetween(arrival, departure) + 1, stopover: arrival === departure };
  const nationalities = [...new Set(travellers.map((one) => one.nationality))].filter(Boolean);
  const named = (nationality) =>
    nationalities.length > 1 ? namesOf(travellers.filter((one) => one.nationality === nationality)) : undefined;
  return (
    <>
      {stay.stopover && <Notice tone="warning">{t('family.stopover')}</Notice>}
      {nationalities.map((nationality) => (
        <StayCheck key={nationality} nationality={nationality} name={named(nationality)} {...stay} />
      ))}
    </>
  );
}

export function TravelStep({ wizard }) {
  const t = useText();
  const form = useStepForm(wizard);
  const field = useFieldProps(form);
  const [picking, setPicking] = useState(false);
  const { answers, travellers, faults, today } = wizard;

  function pickHotel(hotel) {
    setPicking(false);
    wizard.type({ stay_address: localised(hotel, 'name') });
  }
  const toExpiry = (path) => ({ label: t('permit.wizard.fixExpiry'), onPress: () => wizard.goToField(path) });

  return (
    <StepPage wizard={wizard} form={form}>
      <DateField {...field('arrival_date')} min={today} />
      {faults
        .filter(({ code }) => code === 'expiry_too_soon')
        .map(({ path, index }) => (
          <Notice
            key={path}
            tone="danger"
            title={travellers.length > 1 && fullName(travellers[index])}
            action={toExpiry(path)}
          >
            {errorText('expiry_too_soon', faultValues(answers))}
          </Notice>
        ))}
      <DateField {...field('departure_date')} min={isDate(answers.arrival_date) ? answers.arrival_date : today} />
      <StayChecks travellers={travellers} />
      {/* Autofill would offer the visitor's home address. */}
      <TextField {...field('stay_address')} hint={t('permit.wizard.addressHint')} multiline autoComplete="off" />
      <StayOffer
        from={isDate(answers.arrival_date) ? answers.arrival_date : today}
        to={isDate(answers.arrival_date) ? answers.departure_date : undefined}
        value={answers.stay_address}
        onTake={(stay_address) => wizard.type({ stay_address })}
      />
      <Button kind="tonal" icon="bed-outline" onPress={() => setPicking(true)}>
        {t('permit.wizard.pickHotel')}
      </Button>
      <StepDocuments wizard={wizard} kinds={SHARED_DOCUMENTS} />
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
