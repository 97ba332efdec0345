import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { SectionHeading } from '#components/Text';
import { UpdateCard } from '#components/UpdateCard';
import { useText } from '#hooks/useText';
import { useUpdates } from '#hooks/useUpdates';
import { layout } from '#styles/layout';

export function LatestUpdates() {
  const t = useText();
  const navigation = useNavigation();
  const { updates } = useUpdates();
  if (!updates.length) return null;
  return (
    <>
      <View style={layout.between}>
        <SectionHeading style={layout.fill}>{t('updates.latest')}</SectionHeading>
        <Button kind="text" small onPress={() => navigation.navigate('Updates')}>
          {t('updates.all')}
        </Button>
      </View>
      {updates.slice(0, 2).map((update) => (
        <UpdateCard key={update.id} update={update} />
      ))}
    </>
  );
}
