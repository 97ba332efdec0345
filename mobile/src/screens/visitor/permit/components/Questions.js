import { useNavigation } from '@react-navigation/native';
import { openQuestions } from '@visitor-companion/rules/permit/corrections.js';
import { travellersOf } from '@visitor-companion/rules/permit/travellers.js';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { pathLabel } from '#components/permit/words';
import { IconRow } from '#components/Rows';
import { SectionHeading, Text } from '#components/Text';
import { useText } from '#hooks/useText';

/** Each question that waits for the visitor's answer. */
export function Questions({ application }) {
  const t = useText();
  const navigation = useNavigation();
  return openQuestions(application).map(({ id, text, fields }) => (
    <Card key={id} tone="warning">
      <SectionHeading>{t('family.question')}</SectionHeading>
      <Text selectable>{text}</Text>
      {fields.map((path) => (
        <IconRow key={path} icon="help-circle-outline">
          {pathLabel(travellersOf(application), path)}
        </IconRow>
      ))}
      <Button onPress={() => navigation.navigate('PermitCorrection', { id: application.id, question: id })}>
        {t('family.answer')}
      </Button>
    </Card>
  ));
}
