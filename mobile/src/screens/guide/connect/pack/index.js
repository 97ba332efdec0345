import { packSchema, termsOf } from '@visitor-companion/rules/sim/purchases.js';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { ChoiceField } from '#components/form/ChoiceField';
import { DateField } from '#components/form/DateField';
import { TextField } from '#components/form/TextField';
import { FailureNotice } from '#components/Notice';
import { IconRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { useGuide } from '#hooks/useGuide';
import { useLeaveWhenDone } from '#hooks/useLeaveGuard';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useText } from '#hooks/useText';
import { confirm } from '#services/feedback';
import { savePreferences } from '#services/preferences';
import { useDevicePacks } from '#hooks/useKept';
import { useStay } from '../hooks/useNeed';

const BLANK = { operator: '', kind: 'sim', data_gb: '', validity_days: '' };
const NUMBER = { inputMode: 'decimal', leftToRight: true };

function PackForm({ pack, offer, packs, onDone }) {
  const t = useText();
  const { today, firstDay = today } = useStay();
  const [id] = useState(() => pack?.id ?? uuid());
  const [done, setDone] = useState(false);
  const terms = pack?.sim_terms ?? (offer ? termsOf(offer) : BLANK);
  const form = useSchemaForm(packSchema, { defaultValues: { ...terms, starts_on: pack?.spent_on ?? firstDay } });
  useLeaveWhenDone(form, done, onDone);

  async function replaceWith(...kept) {
    await savePreferences({ simPacks: [...packs.filter((other) => other.id !== id), ...kept] });
    setDone(true);
  }
  const save = form.submit(({ starts_on, ...values }) =>
    replaceWith({
      id,
      spent_on: starts_on,
      sim_offer_id: pack?.sim_offer_id ?? offer?.id,
      sim_terms: termsOf({ ...terms, ...values }),
    }),
  );
  const remove = async () =>
    (await confirm({ title: t('sim.pack.deleteTitle'), action: t('common.delete'), danger: true })) && replaceWith();

  return (
    <Screen footer={<Button onPress={save}>{t('common.save')}</Button>}>
      <FailureNotice error={form.failure} />
      <Card>
        <TextField form={form} name="operator" label={t('sim.pack.operator')} />
        <ChoiceField
          form={form}
          name="kind"
          label={t('sim.setUp.kind')}
          options={['sim', 'esim'].map((value) => ({ value, label: t(`connect.kinds.${value}`) }))}
        />
        <TextField form={form} name="data_gb" label={t('sim.pack.data')} hint={t('sim.pack.dataHint')} {...NUMBER} />
        <TextField form={form} name="validity_days" label={t('sim.pack.days')} {...NUMBER} />
        <DateField form={form} name="starts_on" label={t('sim.pack.starts')} />
      </Card>
      <IconRow icon="cellphone-lock">{t('sim.pack.onDevice')}</IconRow>
      {pack && (
        <Button kind="danger" icon="delete-outline" onPress={remove}>
          {t('common.delete')}
        </Button>
      )}
    </Screen>
  );
}

/** A pack with no expense: the one of this `id`, a new one from `offerId`, or one that no editor has listed. */
export default function SimPack({ navigation, route: { params = {} } }) {
  const { items, loading } = useGuide('sim-offers');
  const [packs] = useDevicePacks();
  if (loading) return <Screen loading />;
  const pack = packs.find(({ id }) => id === params.id);
  const offer = items.find(({ id }) => id === params.offerId);
  return <PackForm pack={pack} offer={offer} packs={packs} onDone={navigation.goBack} />;
}
