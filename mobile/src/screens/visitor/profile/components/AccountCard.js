import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Icon } from '#components/Icon';
import { StatusChip } from '#components/StatusChip';
import { LinkRow } from '#components/Rows';
import { useText } from '#hooks/useText';
import { countryName } from '#i18n/countries';
import { leftToRight } from '#i18n/format';
import { colours, size } from '#styles/theme';
import { styles } from '../index.styles';
import { Topic } from './Topic';

function Person({ name, children }) {
  const avatar = (
    <View style={styles.avatar}>
      <Icon name="account" size={size.iconLarge} colour={colours.onPrimary} />
    </View>
  );
  return (
    <Topic picture={avatar} title={name} variant="section" style={styles.person}>
      {children}
    </Topic>
  );
}

export function GuestCard() {
  const t = useText();
  const navigation = useNavigation();
  return (
    <Card>
      <Person name={t('profile.guest')}>{t('profile.guestHint')}</Person>
      <Button onPress={() => navigation.navigate('SignIn')}>{t('auth.signIn')}</Button>
    </Card>
  );
}

export function AccountCard({ user }) {
  const t = useText();
  const navigation = useNavigation();
  const row = (icon, screen, title, hint) => (
    <LinkRow icon={icon} title={title} hint={hint} onPress={() => navigation.navigate(screen)} />
  );
  return (
    <Card>
      <Person name={user.display_name ?? t('profile.yourAccount')}>{leftToRight(user.email)}</Person>
      {user.deletion_requested_at && (
        <StatusChip tone="warning" icon="delete-clock-outline">
          {t('deletion.pending')}
        </StatusChip>
      )}
      {row(
        'card-account-details-outline',
        'ProfileDetails',
        t('profile.details'),
        user.nationality ? countryName(user.nationality) : t('profile.noNationality'),
      )}
      {row(
        'key-outline',
        'Password',
        t('auth.password'),
        t(user.has_password ? 'profile.passwordSet' : 'profile.noPassword'),
      )}
      {user.role === 'editor' &&
        row(
          'two-factor-authentication',
          'SecondFactor',
          t('factor.title'),
          t(`factor.state.${user.second_factor ?? 'off'}`),
        )}
      {row('devices', 'Devices', t('devices.title'))}
      {user.role === 'editor' && row('view-dashboard-outline', 'Editor', t('profile.console'))}
    </Card>
  );
}
