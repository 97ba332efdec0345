import { readPassportLines } from '@visitor-companion/rules/permit/passportLines.js';
import { useState } from 'react';
import { Button } from '#components/Button';
import { TextInput } from '#components/form/TextField';
import { Sheet } from '#components/Sheet';
import { Hint } from '#components/Text';
import { useText } from '#hooks/useText';
import { errorText, t as translate } from '#i18n';
import { PassportPicture } from './PassportPicture';

export const namedFields = (fields) => ({
  fields: fields.map((field) => translate(`permit.fields.${field}`)).join(' · '),
});

/** The lines hold more than is asked for, so they are neither stored nor sent. */
export function TypedLinesSheet({ today, text, onType, onFill, onClose }) {
  const t = useText();
  const [{ error, slips }, setFault] = useState({});

  function fill() {
    const result = readPassportLines(text, today);
    if (result.answers) onFill(result);
    else setFault(result);
  }

  return (
    <Sheet title={t('passport.title')} onClose={onClose} actions={<Button onPress={fill}>{t('passport.fill')}</Button>}>
      <PassportPicture />
      <Hint>{t('passport.how')}</Hint>
      <TextInput
        label={t('passport.label')}
        value={text}
        onChange={onType}
        error={slips ? t('passport.slips', namedFields(slips)) : error && errorText(error)}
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
  );
}
