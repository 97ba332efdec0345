import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '#components/Button';
import { FloatingButton } from '#components/FloatingButton';
import { LanguageButton } from '#components/LanguageButton';
import { Logo } from '#components/Logo';
import { Screen } from '#components/Screen';
import { Skyline } from '#components/Skyline';
import { Text } from '#components/Text';
import { UrgentAlerts } from '#components/UrgentAlerts';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { savePreferences } from '#services/preferences';
import { layout } from '#styles/layout';
import { colours } from '#styles/theme';
import { SignInCard } from './components/SignInCard';
import { VisitCard } from './components/VisitCard';
import { styles } from './index.styles';

function BlueGround({ title, subtitle, style, top, footer, alerts, children }) {
  return (
    <Screen accountBanner={false} top={top} footer={footer} style={[styles.ground, style]}>
      <View style={styles.column}>
        {alerts && <UrgentAlerts />}
        {!top && <Logo />}
        <View>
          <Text variant="title" level={top ? 1 : 2} centred colour={colours.onPrimary}>
            {title}
          </Text>
          {subtitle && (
            <Text centred colour={colours.onPrimary}>
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </View>
    </Screen>
  );
}

export function Welcome() {
  const t = useText();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const bar = (
    <View style={[layout.wrap, layout.between, styles.bar]}>
      <LanguageButton kind="onBlue" />
      <FloatingButton icon="ambulance" ground={colours.emergency} onPress={() => navigation.navigate('Emergency')}>
        {t('common.emergency')}
      </FloatingButton>
    </View>
  );
  const guest = (
    <Button kind="secondary" onPress={() => savePreferences({ welcomed: true })}>
      {t('auth.guest')}
    </Button>
  );
  return (
    <BlueGround
      title={t('common.appName')}
      subtitle={t('auth.tagline')}
      top={bar}
      footer={guest}
      style={{ paddingTop: top }}
    >
      <Skyline style={styles.skyline} />
      <VisitCard />
      <SignInCard />
    </BlueGround>
  );
}

/** Stands in for a screen that needs an account, until the guest has signed in. A tab's shows the urgent `alerts`. */
export function SignInGate({ instead, alerts, onSignedIn }) {
  const t = useText();
  const navigation = useNavigation();
  const { user, expired } = useSession();
  return (
    <BlueGround title={t('auth.needed')} subtitle={expired && t('auth.expired')} alerts={alerts}>
      <SignInCard knownEmail={user?.email} onSignedIn={onSignedIn} />
      {instead && (
        <Button kind="onBlue" onPress={() => navigation.navigate(instead.screen)}>
          {t(instead.label)}
        </Button>
      )}
    </BlueGround>
  );
}

export const SignIn = ({ navigation }) => <SignInGate onSignedIn={navigation.goBack} />;
