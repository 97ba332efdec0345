import { codesOf } from '@visitor-companion/rules/emergency/medicalCard.js';
import { useEffect, useState } from 'react';
import { Button } from '#components/Button';
import { QrCode } from '#components/QrCode';
import { Sheet } from '#components/Sheet';
import { Hint } from '#components/Text';
import { useText } from '#hooks/useText';
import { holdBright } from '#services/brightness';

/** A card as QR codes, one at a time. */
export function PassCard({ card, onClose }) {
  const t = useText();
  const [index, setIndex] = useState(0);
  useEffect(() => holdBright(), []);
  const codes = codesOf(card);
  const label = t('medical.code', { number: index + 1, total: codes.length });
  return (
    <Sheet title={t('medical.pass')} onClose={onClose}>
      <QrCode text={codes[index]} label={label} />
      {codes.length > 1 && (
        <Button kind="tonal" onPress={() => setIndex((index + 1) % codes.length)}>
          {`${label} · ${t('medical.nextCode')}`}
        </Button>
      )}
      <Hint>{t('medical.passHint')}</Hint>
    </Sheet>
  );
}
