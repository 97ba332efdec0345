import { useNavigation } from '@react-navigation/native';
import { openQuestions } from '@visitor-companion/rules/permit/corrections.js';
import { travellersOf, travellersWith } from '@visitor-companion/rules/permit/travellers.js';
import { View } from 'react-native';
import { useStage } from '#hooks/useApplications';
import { useText } from '#hooks/useText';
import { formatDate } from '#i18n/format';
import { layout } from '#styles/layout';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconRow } from '../Rows';
import { Text } from '../Text';
import { Facts } from './Facts';
import { STATE_LOOKS, StateChip } from './StateChip';
import { namesOf } from './words';

/** An application in brief. An approved one's permit is a single tap away. */
export function ApplicationCard({ application, title, onPress }) {
  const t = useText();
  const navigation = useNavigation();
  const { id } = application;
  const state = useStage(application);
  const travellers = travellersOf(application);
  const holders = travellersWith(application, 'approved');
  const named = application.state === 'approved' && !application.erased_at ? holders : travellers;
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
      {named.some((one) => one.surname) && (
        <IconRow icon={named.length > 1 ? 'account-multiple-outline' : 'account-outline'}>{namesOf(named)}</IconRow>
      )}
      {named.length < travellers.length && (
        <IconRow icon="alert-outline" tone="warning">
          {t('family.approvedFor', { granted: named.length, total: travellers.length })}
        </IconRow>
      )}
      {openQuestions(application).length > 0 && (
        <IconRow icon="help-circle-outline" tone="warning">
          {t('family.question')}
        </IconRow>
      )}
      {application.erase_on && (
        <IconRow icon="timer-sand" tone="warning">
          {t('retention.due', { date: formatDate(application.erase_on) })}
        </IconRow>
      )}
      {state === 'draft' && <Text soft>{t('permit.headlines.draft')}</Text>}
      <Facts application={application} />
    </Card>
  );
}
