import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStage } from '#hooks/useApplications';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { Facts } from './Facts';
import { STATE_LOOKS, StateChip } from './StateChip';

/** An application in brief. An approved one's permit is a single tap away. */
export function ApplicationCard({ application, title, onPress }) {
  const t = useText();
  const navigation = useNavigation();
  const { id } = application;
  const state = useStage(application);
  const view = state === 'approved' && (
    <Button
      small
      kind="tonal"
      icon="file-document-outline"
      onPress={() => navigation.navigate('PermitDocument', { id })}
    >
      {t('permit.view')}
    </Button>
  );
  return (
    <Card tone={STATE_LOOKS[state].tone} onPress={onPress} actions={view}>
      <View style={layout.between}>
        <Text variant="heading" style={layout.fill}>
          {title}
        </Text>
        <StateChip state={state} />
      </View>
      {state === 'draft' && <Text soft>{t('permit.headlines.draft')}</Text>}
      <Facts application={application} />
    </Card>
  );
}
