import { readPassportLines } from '@visitor-companion/rules/permit/passportLines.js';
import { useState } from 'react';
import { Button } from '#components/Button';
import { TextInput } from '#components/form/TextField';
import { Notice } from '#components/Notice';
import { Sheet } from '#components/Sheet';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { PassportPicture } from './PassportPicture';

/** The lines hold more than is asked for, so they are neither stored nor sent. */
export function FillFromPassport({ wizard }) {
  const t = useText();
  const [open, setOpen] = useState(false);
  const [text, setText] = useState('');
  const [{ error, slips, answers, unread, nameCut }, setResult] = useState({});
  const named = (fields) => ({ fields: fields.map((field) => t(`permit.fields.${field}`)).join(' · ') });

  function fill() {
    const result = readPassportLines(text, wizard.today);
    setResult(result);
    if (!result.answers) return;
    wizard.type({ ...result.answers, one_name: !result.answers.given_names && !result.nameCut });
    setOpen(false);
  }

  const cautions = [
    nameCut && t('permit.lines.nameCut'),
    unread?.length && t('permit.lines.unread', named(unread)),
  ].filter(Boolean);
  return (
    <>
      <Button kind="tonal" icon="line-scan" onPress={() => setOpen(true)}>
        {t('permit.lines.title')}
      </Button>
      {answers && (
        <Notice tone={cautions.length ? 'warning' : 'success'}>
          {[t('permit.lines.filled'), ...cautions].join('\n')}
        </Notice>
      )}
      {open && (
        <Sheet
          title={t('permit.lines.title')}
          onClose={() => setOpen(false)}
          actions={<Button onPress={fill}>{t('permit.lines.fill')}</Button>}
        >
          <PassportPicture />
          <Text variant="small" soft>
            {t('permit.lines.how')}
          </Text>
          <TextInput
            label={t('permit.lines.label')}
            value={text}
            onChange={setText}
            error={slips ? t('permit.lines.slips', named(slips)) : error && errorText(error)}
            multiline
            numberOfLines={4}
            maxLength={2000}
            leftToRight
            keyboardType="ascii-capable"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
          />
        </Sheet>
      )}
    </>
  );
}
