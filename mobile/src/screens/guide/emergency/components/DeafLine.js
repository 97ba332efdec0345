import { SERVICE_KINDS } from '@visitor-companion/rules/emergency/numbers.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { SERVICE_ICONS } from '#components/CallButtons';
import { ChoiceInput } from '#components/form/ChoiceField';
import { LocationPrompt } from '#components/LocationPrompt';
import { Notice } from '#components/Notice';
import { LinkRow } from '#components/Rows';
import { Sheet } from '#components/Sheet';
import { Hint, Text } from '#components/Text';
import { useNote } from '#hooks/useGuide';
import { useText } from '#hooks/useText';
import { copyText, writeSms } from '#services/links';
import { locate } from '#services/location';
import { styles } from '../index.styles';
import { deafLineText } from '../wording';

function MessageSheet({ number, whereabouts, onClose }) {
  const t = useText();
  const [kind, setKind] = useState(SERVICE_KINDS[0]);
  const [refused, setRefused] = useState(false);
  const message = deafLineText(kind, whereabouts);
  const services = SERVICE_KINDS.map((value) => ({ value, label: t(`calls.${value}`), icon: SERVICE_ICONS[value] }));

  // A toast would lie under the sheet.
  function copy() {
    onClose();
    return copyText(message);
  }

  const actions = (
    <>
      <Button kind="text" onPress={copy}>
        {t('common.copy')}
      </Button>
      <Button icon="message-alert" onPress={async () => setRefused(!(await writeSms([number], message)))}>
        {t('deaf.open')}
      </Button>
    </>
  );

  return (
    <Sheet title={t('deaf.title', { number })} onClose={onClose} actions={actions}>
      {refused && <Notice tone="danger">{t('deaf.cannotText', { number })}</Notice>}
      <LocationPrompt location={whereabouts} />
      <ChoiceInput label={t('deaf.service')} options={services} value={kind} onChange={setKind} />
      <View style={styles.quote}>
        {message.split('\n').map((line, index) => (
          <Text key={index} variant="small" selectable>
            {line}
          </Text>
        ))}
      </View>
      <Hint>{t(whereabouts.fix ? 'deaf.thenSend' : 'deaf.addPosition')}</Hint>
    </Sheet>
  );
}

/** The row that opens a prepared text to the line for deaf callers. */
export function DeafLine({ whereabouts }) {
  const t = useText();
  const number = useNote('deaf_line')?.phone;
  const [writing, setWriting] = useState(false);
  if (!number) return null;

  function write() {
    locate();
    setWriting(true);
  }

  return (
    <>
      <LinkRow icon="message-alert" title={t('deaf.title', { number })} hint={t('deaf.hint')} onPress={write} />
      {writing && <MessageSheet number={number} whereabouts={whereabouts} onClose={() => setWriting(false)} />}
    </>
  );
}
