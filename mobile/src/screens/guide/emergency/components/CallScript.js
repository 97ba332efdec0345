import { skipToken, useQuery } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';
import { Card } from '#components/Card';
import { IconButton } from '#components/IconButton';
import { SourceLine } from '#components/SourceLine';
import { SectionHeading, Text } from '#components/Text';
import { useNow } from '#hooks/useNow';
import { useText } from '#hooks/useText';
import { forgetCall, LAST_CALL } from '#services/lastCall';
import { layout } from '#styles/layout';
import { Position } from './Position';
import { Step } from './Step';

const SHOWN_MS = 30 * 60_000;
const CHECKED_ON = '2027-01-11';

/** What to tell the operator of the service `kind`, with what is known of the place filled in. The screen stays lit. */
export function CallScript({ kind, whereabouts, onClose }) {
  const t = useText();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Card tone="danger" testID="call-script">
      <View style={layout.between}>
        <SectionHeading style={layout.fill}>{t('phrases.tell')}</SectionHeading>
        {onClose && <IconButton icon="close" label={t('phrases.ended')} onPress={onClose} />}
      </View>
      <Step number={1}>
        <Text>{t(whereabouts.fix || whereabouts.plates.here ? 'phrases.steps.readOut' : 'phrases.steps.where')}</Text>
      </Step>
      <Position whereabouts={whereabouts} brief />
      {[kind, 'who', 'stay'].map((step, index) => (
        <Step key={step} number={index + 2}>
          <Text>{t(`phrases.steps.${step}`)}</Text>
        </Step>
      ))}
      <SourceLine source={t('phrases.source')} checked_on={CHECKED_ON} />
    </Card>
  );
}

/** The script, from the start of a call until it is closed or half an hour has passed. */
export function ScriptOfCall({ whereabouts }) {
  const { data: call } = useQuery({ queryKey: LAST_CALL, queryFn: skipToken });
  const now = useNow();
  if (!call || now - call.at > SHOWN_MS) return null;
  return <CallScript kind={call.kind} whereabouts={whereabouts} onClose={forgetCall} />;
}
