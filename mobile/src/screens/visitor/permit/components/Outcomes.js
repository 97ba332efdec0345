import { fullName } from '@visitor-companion/rules/permit/answers.js';
import { outcomeOf, travellersOf } from '@visitor-companion/rules/permit/travellers.js';
import { View } from 'react-native';
import { Notice } from '#components/Notice';
import { StateChip } from '#components/permit/StateChip';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';

/** Where each traveller stands, and why any was refused. One alone needs only the reason. */
export function Outcomes({ application }) {
  const t = useText();
  const travellers = travellersOf(application);
  return travellers.map((one) => {
    const named = travellers.length > 1 && (
      <View style={layout.between}>
        <Text style={layout.fill}>{fullName(one)}</Text>
        {outcomeOf(one) && <StateChip state={outcomeOf(one)} />}
      </View>
    );
    const reason = one.reason_rejected && (
      <Notice tone="danger" title={t('permit.reason')}>
        {one.reason_rejected}
      </Notice>
    );
    return (
      (named || reason) && (
        <View key={one.id} style={layout.stack}>
          {named}
          {reason}
        </View>
      )
    );
  });
}
