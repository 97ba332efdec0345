import { MEDICAL_FACTS, medicalCardSchema } from '@visitor-companion/rules/emergency/medicalCard.js';
import { Button } from '#components/Button';
import { TextField } from '#components/form/TextField';
import { FailureNotice } from '#components/Notice';
import { IconRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { useLeaveGuard } from '#hooks/useLeaveGuard';
import { useMedicalCard } from '#hooks/useMedicalCard';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { ringingNumber, saveMedicalCard } from '#services/medicalCard';

function Form({ user, card, onSaved }) {
  const t = useText();
  const known = card ?? { name: user?.display_name };
  const defaultValues = Object.fromEntries(
    Object.keys(medicalCardSchema.fields).map((name) => [name, known[name] ?? '']),
  );
  const form = useSchemaForm(medicalCardSchema, { defaultValues });
  useLeaveGuard(form);

  const save = form.submit(async (values) => {
    const contact_phone = values.contact_phone && (await ringingNumber(values.contact_phone));
    if (values.contact_phone && !contact_phone)
      return form.setError('contact_phone', { message: 'bad_phone' }, { shouldFocus: true });
    await saveMedicalCard(user, { ...values, contact_phone });
    onSaved();
  });
  const field = (name, props) => (
    <TextField key={name} form={form} name={name} label={t(`medical.fields.${name}`)} {...props} />
  );
  const footer = (
    <>
      <FailureNotice error={form.failure} />
      <Button onPress={save}>{t('common.save')}</Button>
    </>
  );

  return (
    <Screen footer={footer}>
      <IconRow icon="lock-outline">{t(user ? 'medical.keptForAccount' : 'medical.keptForGuest')}</IconRow>
      {field('name', { autoComplete: 'name' })}
      {MEDICAL_FACTS.map((name) =>
        field(name, { multiline: true, autoCorrect: false, hint: t(`medical.hints.${name}`) }),
      )}
      {field('contact_name', { autoComplete: 'off' })}
      {field('contact_phone', {
        inputMode: 'tel',
        autoComplete: 'off',
        leftToRight: true,
        hint: t('medical.hints.contact_phone'),
      })}
    </Screen>
  );
}

export default function MedicalCardForm({ navigation }) {
  const { user } = useSession();
  const { card, loading } = useMedicalCard(user);
  if (loading) return <Screen loading />;
  return <Form key={user?.email} user={user} card={card} onSaved={() => navigation.popTo('MedicalCard')} />;
}
