import { SERVICE_KINDS } from '@visitor-companion/rules/emergency/numbers.js';
import { useState } from 'react';
import { View } from 'react-native';
import { CallButtons, SERVICE_ICONS } from '#components/CallButtons';
import { Card } from '#components/Card';
import { ChipBar, ChipChoice } from '#components/Chips';
import { IconRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { Sheet } from '#components/Sheet';
import { SectionHeading, Text } from '#components/Text';
import { TwoLanguages } from '#components/TwoLanguages';
import { useText } from '#hooks/useText';
import { inBothLanguages } from '#i18n/bothLanguages';
import { layout } from '#styles/layout';
import { enlarged, styles } from './index.styles';

const PHRASES = {
  ambulance: ['ambulance', 'notBreathing', 'unconscious', 'chestPain', 'bleeding', 'allergy', 'heat'],
  police: ['police', 'danger', 'accident', 'robbed', 'lostChild', 'embassy'],
  fire: ['fire', 'trapped', 'gas', 'leave'],
};
const FOR_ANY = ['whereAreWe', 'noArabic'];

/** What to tell the operator, and sentences to show to someone nearby. */
export default function Phrases() {
  const t = useText();
  const [kind, setKind] = useState(SERVICE_KINDS[0]);
  const [held, setHeld] = useState();
  const services = SERVICE_KINDS.map((value) => ({ value, label: t(`calls.${value}`), icon: SERVICE_ICONS[value] }));
  const top = (
    <ChipBar>
      <ChipChoice options={services} value={kind} onChange={setKind} />
    </ChipBar>
  );

  return (
    <Screen top={top}>
      <CallButtons kinds={[kind]} />
      <Card tone="info">
        <SectionHeading>{t('phrases.tell')}</SectionHeading>
        {['where', kind, 'who', 'stay'].map((step, index) => (
          <View key={step} style={[layout.row, styles.step]}>
            <Text variant="label" tone="info" centred style={styles.number}>
              {index + 1}
            </Text>
            <Text style={layout.fill}>{t(`phrases.steps.${step}`)}</Text>
          </View>
        ))}
      </Card>
      <SectionHeading>{t('phrases.show')}</SectionHeading>
      <IconRow icon="gesture-tap">{t('phrases.tap')}</IconRow>
      {[...PHRASES[kind], ...FOR_ANY].map((name) => {
        const words = inBothLanguages(`phrases.say.${name}`);
        return (
          <Card key={name} onPress={() => setHeld(words)}>
            <TwoLanguages words={words} />
          </Card>
        );
      })}
      {held && (
        <Sheet title={t('phrases.show')} onClose={() => setHeld(undefined)}>
          <View style={styles.held}>
            <TwoLanguages words={held} variant="hero" styles={enlarged} />
          </View>
        </Sheet>
      )}
    </Screen>
  );
}
