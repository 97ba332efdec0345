import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Hint } from '#components/Text';
import { useText } from '#hooks/useText';

/** The way into "Plan it for me", for a trip, one of its days, or with neither a new trip. */
export function PlanOffer({ tripId, day }) {
  const t = useText();
  const navigation = useNavigation();
  const waiting = useSelector((state) => Boolean(state.preferences.planDraft?.made)) && !tripId;
  return (
    <Card tone="info">
      <Hint>{t('planner.invitation')}</Hint>
      <Button icon="creation" onPress={() => navigation.navigate('PlanForMe', { tripId, day })}>
        {t(waiting ? 'planner.resume' : 'planner.title')}
      </Button>
    </Card>
  );
}
