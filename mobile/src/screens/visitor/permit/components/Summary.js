import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { Card } from '#components/Card';
import { Notice } from '#components/Notice';
import { CopyState } from '#components/permit/CopyState';
import { Facts } from '#components/permit/Facts';
import { STATE_LOOKS, StateChip } from '#components/permit/StateChip';
import { SyncMark } from '#components/StatusChip';
import { Text } from '#components/Text';
import { useStage } from '#hooks/useApplications';
import { useText } from '#hooks/useText';
import { copyQuery } from '#services/permit/copies';
import { layout } from '#styles/layout';
import { Reference } from './Reference';

const KeptCopy = ({ application }) => <CopyState copy={useQuery(copyQuery(application))} />;

/** Where an application stands. Just after submitting, this is the receipt. */
export function Summary({ application, actions }) {
  const t = useText();
  const { reference, reason_rejected: reason } = application;
  const state = useStage(application);
  return (
    <Card tone={STATE_LOOKS[state].tone} actions={actions}>
      <View style={layout.wrap}>
        <StateChip state={state} />
        <SyncMark record={application} />
      </View>
      <Text variant="section" level={2} aria-live="polite">
        {t(`permit.headlines.${state}`)}
      </Text>
      {reason && (
        <Notice tone="danger" title={t('permit.reason')}>
          {reason}
        </Notice>
      )}
      {state === 'approved' ? <KeptCopy application={application} /> : <Facts application={application} />}
      {reference && <Reference reference={reference} />}
    </Card>
  );
}
