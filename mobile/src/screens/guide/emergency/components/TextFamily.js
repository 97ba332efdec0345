import { peopleToText } from '@visitor-companion/rules/emergency/medicalCard.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Hint } from '#components/Text';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { shareText, writeSms } from '#services/links';
import { layout } from '#styles/layout';
import { useMedicalCards } from '../hooks/useMedicalCards';
import { familyText } from '../wording';

/** One tap writes a text to all the people on the cards. Where none can be written, another app may send it. */
export function TextFamily({ whereabouts }) {
  const t = useText();
  const people = peopleToText(useMedicalCards().own);
  if (!people.length) return null;

  async function write(text) {
    if (
      !(await writeSms(
        people.map(({ phone }) => phone),
        text,
      ))
    )
      await shareText(text);
  }
  const names = people.map(({ name, phone }) => name ?? leftToRight(phone)).join(t('kin.and'));

  return (
    <>
      <View style={layout.wrap}>
        <Button small kind="tonal" icon="map-marker" style={layout.half} onPress={() => write(familyText(whereabouts))}>
          {t('kin.position')}
        </Button>
        <Button
          small
          kind="tonal"
          icon="check-circle-outline"
          style={layout.half}
          onPress={() => write(t('kin.safeText'))}
        >
          {t('kin.safe')}
        </Button>
      </View>
      <Hint>{`${t('kin.to', { names })} ${t('deaf.thenSend')}`}</Hint>
    </>
  );
}
