import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Columns } from '#components/Columns';
import { FloatingButton } from '#components/FloatingButton';
import { StreetsOffer } from '#components/map/StreetsOffer';
import { Screen } from '#components/Screen';
import { SectionHeading } from '#components/Text';
import { UrgentAlerts } from '#components/UrgentAlerts';
import { useText } from '#hooks/useText';
import { useWide } from '#hooks/useWide';
import { refreshAll } from '#services/refresh';
import { layout } from '#styles/layout';
import { colours } from '#styles/theme';
import { Hero } from './components/Hero';
import { LatestUpdates } from './components/LatestUpdates';
import { PermitCard } from './components/PermitCard';
import { SectionTiles } from './components/SectionTiles';
import { TripCard } from './components/TripCard';
import { useVisit } from './hooks/useVisit';
import { styles } from './index.styles';

export default function Home({ navigation }) {
  const t = useText();
  const wide = useWide();
  const stage = useVisit();
  const { top } = useSafeAreaInsets();
  const emergency = (
    <FloatingButton icon="ambulance" ground={colours.emergency} onPress={() => navigation.navigate('Emergency')}>
      {t('common.emergency')}
    </FloatingButton>
  );

  return (
    <View style={[styles.underStatusBar, { paddingTop: top }]}>
      <Screen bare wide floating={emergency} onRefresh={refreshAll}>
        <Hero />
        <View style={layout.padded}>
          <UrgentAlerts />
          <Columns
            lead={
              <>
                <TripCard {...stage} />
                <PermitCard invites={!stage.phase} />
                {stage.phase !== 'before' && <StreetsOffer />}
                {wide && <LatestUpdates />}
              </>
            }
          >
            <SectionHeading>{t('home.explore')}</SectionHeading>
            <SectionTiles />
            {!wide && <LatestUpdates />}
          </Columns>
        </View>
      </Screen>
    </View>
  );
}
