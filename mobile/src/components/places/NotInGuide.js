import { useNavigation } from '@react-navigation/native';
import { useText } from '#hooks/useText';
import { Screen } from '../Screen';
import { EmptyState } from '../StateViews';

/** The screen for an address that names no place or section. */
export function NotInGuide() {
  const t = useText();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="map-marker-off-outline"
        title={t('places.notInGuide')}
        action={{ label: t('home.search'), onPress: () => navigation.replace('Search') }}
      />
    </Screen>
  );
}
