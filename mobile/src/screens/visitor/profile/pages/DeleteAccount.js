import { GRACE_DAYS } from '@visitor-companion/rules/account/deletion.js';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Detail } from '#components/Rows';
import { Screen } from '#components/Screen';
import { Hint, Text } from '#components/Text';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { formatDays, leftToRight } from '#i18n/format';
import { OwnData } from '../components/OwnData';

/** Someone who has removed the app arrives here from a store listing, so it explains itself before any sign-in. */
export function DeleteAccount({ navigation }) {
  const t = useText();
  const { user } = useSession();
  return (
    <Screen>
      <Card>
        <Text variant="heading" level={2}>
          {t('deletion.heading')}
        </Text>
        <Text>{t('deletion.what')}</Text>
        <Text>{t('deletion.grace', { days: formatDays(GRACE_DAYS) })}</Text>
        <Hint>{t('deletion.kept')}</Hint>
        {user && <Detail label={t('profile.yourAccount')}>{leftToRight(user.email)}</Detail>}
      </Card>
      {user ? (
        <OwnData user={user} />
      ) : (
        <Card>
          <Text>{t('deletion.signInFirst')}</Text>
          <Button onPress={() => navigation.navigate('SignIn')}>{t('auth.signIn')}</Button>
        </Card>
      )}
    </Screen>
  );
}
