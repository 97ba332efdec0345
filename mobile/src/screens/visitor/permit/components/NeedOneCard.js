import { useNavigation } from '@react-navigation/native';
import { Card } from '#components/Card';
import { LinkRow } from '#components/Rows';
import { useText } from '#hooks/useText';

export function NeedOneCard() {
  const t = useText();
  const navigation = useNavigation();
  return (
    <Card tone="info">
      <LinkRow
        icon="help-circle-outline"
        title={t('entry.title')}
        hint={t('entry.invitation')}
        onPress={() => navigation.navigate('EntryRule')}
      />
    </Card>
  );
}
