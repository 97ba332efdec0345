import { useSelector } from 'react-redux';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { LinkRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { SectionHeading } from '#components/Text';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { confirm } from '#services/feedback';
import { readMedicalCards } from '#services/medicalCard';
import { signOut } from '#services/session';
import { AccountCard, GuestCard } from './components/AccountCard';
import { DeviceSettings } from './components/DeviceSettings';
import { OwnData } from './components/OwnData';

export { Credits } from './pages/Credits';
export { DeleteAccount } from './pages/DeleteAccount';
export { Details } from './pages/Details';
export { Devices } from './pages/Devices';
export { Password } from './pages/Password';
export { Privacy } from './pages/Privacy';
export { SecondFactor } from './pages/SecondFactor';

export default function Profile({ navigation }) {
  const t = useText();
  const { user } = useSession();
  const unsent = useSelector((state) => state.queue.length > 0);

  async function leave() {
    const losses = [
      unsent && t('profile.unsentBody'),
      (await readMedicalCards(user)).length && t('profile.cardBody'),
    ].filter(Boolean);
    const question = {
      title: t(unsent ? 'profile.unsentTitle' : 'profile.cardTitle'),
      body: losses.join('\n\n'),
      action: t('profile.signOut'),
      danger: true,
    };
    if (!losses.length || (await confirm(question))) await signOut();
  }

  return (
    <Screen>
      {user ? <AccountCard user={user} /> : <GuestCard />}
      <SectionHeading>{t('profile.thisDevice')}</SectionHeading>
      <DeviceSettings />
      <SectionHeading>{t('profile.privacy')}</SectionHeading>
      <Card>
        <LinkRow icon="shield-lock-outline" title={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
        <LinkRow icon="book-open-variant" title={t('credits.title')} onPress={() => navigation.navigate('Credits')} />
      </Card>
      {user && (
        <>
          <OwnData user={user} />
          <Button kind="secondary" icon="logout" onPress={leave}>
            {t('profile.signOut')}
          </Button>
        </>
      )}
    </Screen>
  );
}
