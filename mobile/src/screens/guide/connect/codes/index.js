import { readActivationCode } from '@visitor-companion/rules/sim/activationCode.js';
import { useEffect, useState } from 'react';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { TextInput } from '#components/form/TextField';
import { IconButton } from '#components/IconButton';
import { onDemand } from '#components/onDemand';
import { Detail, IconRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { Spinner } from '#components/StateViews';
import { Hint, SectionHeading } from '#components/Text';
import { useLeaveGuard } from '#hooks/useLeaveGuard';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { leftToRight } from '#i18n/format';
import { forgetCode, keepCode, keptCodes } from '#services/activationCodes';
import { readBarcodes } from '#services/barcodes';
import { confirm, toast } from '#services/feedback';
import { copyText } from '#services/links';
import { pickPicture } from '#services/pickPicture';

const QrCode = onDemand(() => import('#components/QrCode').then((loaded) => ({ default: loaded.QrCode })), Spinner);

function CodeCard({ entry, onForgotten }) {
  const t = useText();
  const name = entry.name || t('connect.kinds.esim');
  async function forget() {
    const words = { title: t('sim.codes.deleteTitle', { name }), body: t('sim.codes.deleteBody') };
    if (!(await confirm({ ...words, action: t('common.delete'), danger: true }))) return;
    await forgetCode(entry);
    await onForgotten();
  }
  const part = (field) => {
    const label = t(`sim.codes.${field}`);
    const copy = (
      <IconButton icon="content-copy" label={t('sim.codes.copy', { label })} onPress={() => copyText(entry[field])} />
    );
    return entry[field] ? (
      <Detail label={label} action={copy}>
        {leftToRight(entry[field])}
      </Detail>
    ) : null;
  };
  const actions = (
    <>
      <Button small kind="tonal" icon="content-copy" onPress={() => copyText(entry.code)}>
        {t('sim.codes.copyAll')}
      </Button>
      <Button small kind="text" icon="delete-outline" onPress={forget}>
        {t('common.delete')}
      </Button>
    </>
  );
  return (
    <Card tone="info" actions={actions}>
      <SectionHeading>{name}</SectionHeading>
      <QrCode text={entry.code} label={t('sim.codes.picture', { name })} />
      <Hint>{t('sim.codes.howTo')}</Hint>
      {part('address')}
      {part('matchingId')}
    </Card>
  );
}

function AddCode({ onKept }) {
  const t = useText();
  const [name, setName] = useState('');
  const [pasted, setPasted] = useState('');
  const [problem, setProblem] = useState();
  useLeaveGuard({ formState: { isDirty: Boolean(pasted) } });

  async function keep(text, nothingFound) {
    const { error, ...found } = readActivationCode(text);
    setProblem(error === 'no_activation_code' ? nothingFound : error);
    if (error) return;
    await keepCode({ ...found, name: name.trim() });
    setName('');
    setPasted('');
    await onKept();
    toast(t('sim.codes.kept'));
  }

  async function fromPicture() {
    const picked = await pickPicture('library');
    if (picked) await keep((await readBarcodes(picked)).join(' '), 'no_code_in_picture');
  }

  return (
    <Card>
      <SectionHeading>{t('sim.codes.add')}</SectionHeading>
      <TextInput label={t('sim.codes.name')} value={name} maxLength={60} onChange={setName} />
      <TextInput
        label={t('sim.codes.paste')}
        hint={t('sim.codes.pasteHint', { start: leftToRight('LPA:1$') })}
        error={problem && errorText(problem)}
        value={pasted}
        onChange={setPasted}
        multiline
        leftToRight
        // A spelling checker may send what it reads to its maker.
        spellCheck={false}
        autoCorrect={false}
        autoComplete="off"
        autoCapitalize="none"
      />
      <Button icon="check" onPress={() => keep(pasted, 'no_activation_code')}>
        {t('sim.codes.keep')}
      </Button>
      <Button kind="secondary" icon="qrcode-scan" onPress={fromPicture}>
        {t('sim.codes.fromPicture')}
      </Button>
    </Card>
  );
}

export default function SimCodes() {
  const t = useText();
  const [codes, setCodes] = useState();
  const load = () => keptCodes().then(setCodes);
  useEffect(() => void load(), []);
  return (
    <Screen loading={!codes}>
      {codes?.map((entry) => (
        <CodeCard key={entry.slot} entry={entry} onForgotten={load} />
      ))}
      <IconRow icon="lock-outline">{t('sim.codes.private')}</IconRow>
      <AddCode onKept={load} />
    </Screen>
  );
}
