import { useNavigation } from '@react-navigation/native';
import { AGES } from '@visitor-companion/rules/emergency/whereToGo.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Hint, SectionHeading } from '#components/Text';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';

export const AGE_ICONS = { adults: 'human-male', children: 'baby-face-outline' };

export function AdultOrChild() {
  const t = useText();
  const navigation = useNavigation();
  return (
    <Card>
      <SectionHeading>{t('care.ask')}</SectionHeading>
      <Hint>{t('care.hint')}</Hint>
      <View style={layout.wrap}>
        {AGES.map((age) => (
          <Button
            key={age}
            icon={AGE_ICONS[age]}
            style={layout.half}
            onPress={() => navigation.navigate('WhereToGo', { age })}
          >
            {t(`care.ages.${age}`)}
          </Button>
        ))}
      </View>
    </Card>
  );
}
