import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { LanguageButton } from '../../../components/LanguageButton';
import { Screen } from '../../../components/Screen';
import { useSession } from '../../../hooks/useSession';
import { useText } from '../../../hooks/useText';
import { confirm } from '../../../services/feedback';
import { signOut } from '../../../services/session';

export default function Profile({ navigation }) {
  const t = useText();
  const { user } = useSession();
  const unsent = useSelector((state) => state.queue.length > 0);

  async function leave() {
    const question = {
      title: t('profile.unsentTitle'),
      body: t('profile.unsentBody'),
      action: t('profile.signOut'),
      danger: true,
    };
    if (!unsent || (await confirm(question))) await signOut();
  }

  return (
    <Screen>
      <LanguageButton kind="secondary" />
      {user?.role === 'editor' && <Button onPress={() => navigation.navigate('Editor')}>{t('profile.console')}</Button>}
      {user ? (
        <Button kind="danger" onPress={leave}>
          {t('profile.signOut')}
        </Button>
      ) : (
        <Button onPress={() => navigation.navigate('SignIn')}>{t('auth.signIn')}</Button>
      )}
    </Screen>
  );
}
