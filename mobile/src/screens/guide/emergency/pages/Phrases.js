import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { CallButtons, SERVICE_ICONS } from '#components/CallButtons';
import { Card } from '#components/Card';
import { ChipBar, ChipChoice } from '#components/Chips';
import { Notice } from '#components/Notice';
import { IconRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { Sheet } from '#components/Sheet';
import { SectionHeading } from '#components/Text';
import { TwoLanguages } from '#components/TwoLanguages';
import { useText } from '#hooks/useText';
import { inBothLanguages } from '#i18n/bothLanguages';
import { speakArabic, stopSpeaking } from '#services/speech';
import { CallScript } from '../components/CallScript';
import { useWhereabouts } from '../hooks/useWhereabouts';
import { enlarged, styles } from '../index.styles';

const PHRASES = {
  ambulance: ['ambulance', 'notBreathing', 'unconscious', 'chestPain', 'bleeding', 'allergy', 'heat'],
  child: [
    'childDoctor',
    'childFever',
    'childBreathing',
    'childFit',
    'childVomiting',
    'childDrinking',
    'childWaking',
    'childSwallowed',
    'childHead',
  ],
  police: ['police', 'danger', 'accident', 'robbed', 'lostChild', 'embassy'],
  fire: ['fire', 'trapped', 'gas', 'leave'],
};
const FOR_ANY = ['whereAreWe', 'noArabic'];

function HeldUp({ words, onClose }) {
  const t = useText();
  const [mute, setMute] = useState(false);
  useEffect(() => () => void stopSpeaking(), []);
  const speak = async () => setMute(!(await speakArabic(words.ar, () => setMute(true))));
  return (
    <Sheet title={t('phrases.show')} onClose={onClose}>
      <View style={styles.held}>
        <TwoLanguages words={words} variant="hero" styles={enlarged} />
      </View>
      {mute && <Notice tone="warning">{t('phrases.noVoice')}</Notice>}
      <Button icon="volume-high" onPress={speak}>
        {t('phrases.speak')}
      </Button>
    </Sheet>
  );
}

/** What to tell the operator, and sentences to show or play to someone nearby. */
export function Phrases({ navigation, route }) {
  const t = useText();
  const whereabouts = useWhereabouts();
  const [held, setHeld] = useState();
  const topic = Object.keys(PHRASES).find((name) => name === route.params?.topic) ?? 'ambulance';
  const kind = topic === 'child' ? 'ambulance' : topic;
  const topics = Object.keys(PHRASES).map((value) => ({
    value,
    label: t(value === 'child' ? 'phrases.child' : `calls.${value}`),
    icon: SERVICE_ICONS[value] ?? 'baby-face-outline',
  }));
  const top = (
    <ChipBar>
      <ChipChoice options={topics} value={topic} onChange={(chosen) => navigation.setParams({ topic: chosen })} />
    </ChipBar>
  );

  return (
    <Screen top={top} footer={<CallButtons kinds={[kind]} />}>
      <SectionHeading>{t('phrases.show')}</SectionHeading>
      <IconRow icon="gesture-tap">{t('phrases.tap')}</IconRow>
      {[...PHRASES[topic], ...FOR_ANY].map((name) => {
        const words = inBothLanguages(`phrases.say.${name}`);
        return (
          <Card key={name} onPress={() => setHeld(words)}>
            <TwoLanguages words={words} />
          </Card>
        );
      })}
      <CallScript kind={kind} whereabouts={whereabouts} />
      {held && <HeldUp words={held} onClose={() => setHeld(undefined)} />}
    </Screen>
  );
}
