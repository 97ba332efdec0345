import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { IconCircle } from '#components/Icon';
import { Screen } from '#components/Screen';
import { useText } from '#hooks/useText';
import { size } from '#styles/theme';
import { Topic } from '../components/Topic';
import { styles } from '../index.styles';

const ICONS = {
  account: 'account-outline',
  permit: 'passport',
  plans: 'calendar-text-outline',
  position: 'crosshairs-gps',
  medical: 'medical-bag',
  device: 'cellphone',
  others: 'shield-lock-outline',
};

export function Privacy({ navigation }) {
  const t = useText();
  return (
    <Screen>
      {Object.entries(ICONS).map(([topic, icon]) => (
        <Card key={topic}>
          <Topic
            picture={<IconCircle name={icon} size={size.touch} />}
            style={styles.topic}
            title={t(`privacy.topics.${topic}.title`)}
          >
            {t(`privacy.topics.${topic}.text`)}
          </Topic>
        </Card>
      ))}
      <Button kind="secondary" onPress={() => navigation.navigate('DeleteAccount')}>
        {t('privacy.manage')}
      </Button>
    </Screen>
  );
}
