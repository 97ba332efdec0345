import { useQueries } from '@tanstack/react-query';
import { travellersOf, travellersWith } from '@visitor-companion/rules/permit/travellers.js';
import { View } from 'react-native';
import { Card } from '#components/Card';
import { CopyState } from '#components/permit/CopyState';
import { Facts } from '#components/permit/Facts';
import { STATE_LOOKS, StateChip } from '#components/permit/StateChip';
import { SyncMark } from '#components/StatusChip';
import { Text } from '#components/Text';
import { useStage } from '#hooks/useApplications';
import { useText } from '#hooks/useText';
import { copyQueries } from '#services/permit/copies';
import { layout } from '#styles/layout';
import { Outcomes } from './Outcomes';
import { Reference } from './Reference';

/** Speaks of the copy that is furthest from being kept. */
function KeptCopies({ application }) {
  const copies = useQueries({ queries: copyQueries(application) });
  return <CopyState copy={copies.find(({ data }) => !data) ?? copies.find(({ data }) => data.outdated) ?? copies[0]} />;
}

/** Where an application stands. Just after submitting, this is the receipt. */
export function Summary({ application, actions }) {
  const t = useText();
  const { reference } = application;
  const state = useStage(application);
  const counts = { granted: travellersWith(application, 'approved').length, total: travellersOf(application).length };
  return (
    <Card tone={STATE_LOOKS[state].tone} actions={actions}>
      <View style={layout.wrap}>
        <StateChip state={state} />
        <SyncMark record={application} />
      </View>
      <Text variant="section" level={2} aria-live="polite">
        {state === 'approved' && counts.total > 1 ? t('family.approvedFor', counts) : t(`permit.headlines.${state}`)}
      </Text>
      <Outcomes application={application} />
      {state === 'approved' ? <KeptCopies application={application} /> : <Facts application={application} />}
      {reference && <Reference reference={reference} />}
    </Card>
  );
}
