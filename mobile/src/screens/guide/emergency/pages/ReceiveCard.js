import { readCardCodes } from '@visitor-companion/rules/emergency/medicalCard.js';
import { useRef, useState } from 'react';
import { Button } from '#components/Button';
import { LiveScanner } from '#components/LiveScanner';
import { FailureNotice, Notice } from '#components/Notice';
import { Screen } from '#components/Screen';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { readBarcodes } from '#services/barcodes';
import { saveMedicalCards } from '#services/medicalCard';
import { pickPicture } from '#services/pickPicture';
import { discardPicture } from '#services/shrinkPicture';
import { CallNow } from '../components/CallNow';
import { CardFacts } from '../components/CardFacts';
import { useMedicalCards } from '../hooks/useMedicalCards';

/** Reads a companion's card from their screen. Nothing is kept until the visitor has seen it. */
export function ReceiveCard({ navigation }) {
  const t = useText();
  const { user, own } = useMedicalCards();
  const scanned = useRef([]);
  const [{ card, missing, error }, setRead] = useState({});

  /** True of a text that is news, which closes the camera so that the outcome can be seen. */
  function take(text) {
    if (missing && scanned.current.includes(text)) return false;
    scanned.current.push(text);
    setRead(readCardCodes(scanned.current));
    return true;
  }

  async function fromPicture(source) {
    const picture = await pickPicture(source);
    if (!picture) return;
    const [text] = await readBarcodes(picture).finally(() => discardPicture(picture));
    if (text) take(text);
    else setRead({ missing, error: 'no_card_code' });
  }

  async function keep() {
    const received = !own.some(({ id, received: theirs }) => id === card.id && !theirs);
    const cards = await saveMedicalCards(user, { ...card, received });
    navigation.popTo('MedicalCard', { card: cards.findIndex(({ id }) => id === card.id) });
  }

  if (card)
    return (
      <Screen footer={<Button onPress={keep}>{t('medical.keep')}</Button>}>
        {own.some(({ id }) => id === card.id) && <Notice tone="warning">{t('medical.replaces')}</Notice>}
        <CardFacts card={card} />
      </Screen>
    );

  return (
    <Screen floating={<CallNow />}>
      <Text>{t('medical.receiveHint')}</Text>
      {missing && <Notice>{t('medical.more', { number: missing[0] })}</Notice>}
      <FailureNotice error={error} />
      <LiveScanner onScan={take} label={t('medical.scan')} aim={t('medical.scan')} />
      <Button kind="tonal" icon="camera" onPress={() => fromPicture('camera')}>
        {t('medical.photograph')}
      </Button>
      <Button kind="tonal" icon="image-outline" onPress={() => fromPicture('library')}>
        {t('medical.picture')}
      </Button>
    </Screen>
  );
}
