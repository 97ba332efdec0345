import {
  BLOOD_GROUPS,
  CARD_FIELDS,
  isBlankContact,
  MEDICAL_FACTS,
  medicalCardSchema,
  MOST_CONTACTS,
} from '@visitor-companion/rules/emergency/medicalCard.js';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { ChoiceField } from '#components/form/ChoiceField';
import { TextField } from '#components/form/TextField';
import { FailureNotice } from '#components/Notice';
import { IconRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { useLeaveGuard } from '#hooks/useLeaveGuard';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { ringingNumber, saveMedicalCards } from '#services/medicalCard';
import { useMedicalCards } from '../hooks/useMedicalCards';

const NOBODY = { name: '', phone: '' };
const PHONE = { inputMode: 'tel', autoComplete: 'off', leftToRight: true };

/** A family usually shares its insurer and its people to call, so another traveller's card starts with the first's. */
function newCard(user, [first]) {
  if (!first) return { id: uuid(), name: user?.display_name, contacts: [] };
  return { id: uuid(), insurer: first.insurer, insurer_phone: first.insurer_phone, contacts: first.contacts };
}

const asTyped = (card) => ({
  ...card,
  ...Object.fromEntries(CARD_FIELDS.map((name) => [name, card[name] ?? ''])),
  blood_group: card.blood_group ?? null,
  contacts: card.contacts.length ? card.contacts : [NOBODY],
});

function Contacts({ form }) {
  const t = useText();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'contacts' });
  return (
    <>
      {fields.map(({ id }, index) => {
        const label = (key) => (index ? `${t(key)} ${index + 1}` : t(key));
        const field = (part) => ({
          form,
          name: `contacts.${index}.${part}`,
          label: label(`medical.fields.contact_${part}`),
        });
        return (
          <Card key={id}>
            <TextField {...field('name')} autoComplete="off" />
            <TextField {...field('phone')} {...PHONE} hint={t('medical.hints.contact_phone')} />
            <Button small kind="text" icon="close" onPress={() => remove(index)}>
              {label('medical.removeContact')}
            </Button>
          </Card>
        );
      })}
      {fields.length < MOST_CONTACTS && (
        <Button kind="tonal" icon="plus" onPress={() => append(NOBODY)}>
          {t('medical.addContact')}
        </Button>
      )}
    </>
  );
}

function Form({ user, cards, index, onSaved }) {
  const t = useText();
  const [defaultValues] = useState(() => asTyped(cards[index] ?? newCard(user, cards)));
  const form = useSchemaForm(medicalCardSchema, { defaultValues });
  useLeaveGuard(form);

  const save = form.submit(async (values) => {
    const contacts = [];
    for (const [at, contact] of values.contacts.entries()) {
      const phone = contact.phone && (await ringingNumber(contact.phone));
      if (contact.phone && !phone)
        return form.setError(`contacts.${at}.phone`, { message: 'bad_phone' }, { shouldFocus: true });
      if (!isBlankContact(contact)) contacts.push({ ...contact, phone });
    }
    const saved = await saveMedicalCards(user, { ...values, contacts });
    onSaved(saved.findIndex(({ id }) => id === values.id));
  });
  const field = (name, props) => (
    <TextField key={name} form={form} name={name} label={t(`medical.fields.${name}`)} autoComplete="off" {...props} />
  );
  const groups = [
    { value: null, label: t('common.notKnown') },
    ...BLOOD_GROUPS.map((value) => ({ value, label: leftToRight(value) })),
  ];
  const footer = (
    <>
      <FailureNotice error={form.failure} />
      <Button onPress={save}>{t('common.save')}</Button>
    </>
  );

  return (
    <Screen footer={footer}>
      <IconRow icon="lock-outline">{t(user ? 'medical.keptForAccount' : 'medical.keptForGuest')}</IconRow>
      {field('name')}
      {MEDICAL_FACTS.map((name) =>
        field(name, { multiline: true, autoCorrect: false, hint: t(`medical.hints.${name}`) }),
      )}
      <ChoiceField form={form} name="blood_group" label={t('medical.fields.blood_group')} options={groups} />
      {field('insurer')}
      {field('policy_number', { autoCorrect: false, leftToRight: true })}
      {field('insurer_phone', PHONE)}
      <Contacts form={form} />
    </Screen>
  );
}

/** With no `card` it makes another. */
export function MedicalCardForm({ navigation, route }) {
  const { user, own, loading } = useMedicalCards();
  if (loading) return <Screen loading />;
  const show = (card) => navigation.popTo('MedicalCard', card > 0 ? { card } : {});
  return <Form key={user?.email} user={user} cards={own} index={route.params?.card} onSaved={show} />;
}
