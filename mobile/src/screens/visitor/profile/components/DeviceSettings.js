import { Linking, Platform, View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { IconCircle } from '#components/Icon';
import { LanguageButton } from '#components/LanguageButton';
import { Hint, Text } from '#components/Text';
import { useLargeText } from '#hooks/useLargeText';
import { useLocation } from '#hooks/useLocation';
import { useNotificationStatus } from '#hooks/useNotificationStatus';
import { useText } from '#hooks/useText';
import { enableLocation } from '#services/location';
import { askForNotifications } from '#services/notifications';
import { size, space } from '#styles/theme';
import { styles } from '../index.styles';

const ON_WEB = Platform.OS === 'web';

function Setting({ icon, title, state, children }) {
  const largeText = useLargeText();
  return (
    <View style={styles.setting}>
      {!largeText && <IconCircle name={icon} size={size.touch - space.xs} />}
      <View style={styles.settingWords}>
        <Text variant="strong">{title}</Text>
        <Hint>{state}</Hint>
      </View>
      {children}
    </View>
  );
}

/** `status` is 'granted', 'unasked' or 'denied'. Once answered, only the system or the browser can change it. */
function Permission({ icon, title, status, ask }) {
  const t = useText();
  const asks = status === 'unasked';
  const action = t(asks ? 'profile.allow' : 'profile.change');
  const state = t(`profile.permission.${status}`);
  if (ON_WEB && !asks) return <Setting icon={icon} title={title} state={`${state}. ${t('profile.inBrowser')}`} />;
  return (
    <Setting icon={icon} title={title} state={state}>
      <Button
        small
        kind="tonal"
        label={`${action}: ${title}`}
        onPress={status === 'granted' ? () => Linking.openSettings() : ask}
      >
        {action}
      </Button>
    </Setting>
  );
}

// The other states of a position all follow a granted permission.
const LOCATION_PERMISSION = { checking: 'unasked', unasked: 'unasked', denied: 'denied' };

export function DeviceSettings() {
  const t = useText();
  const location = LOCATION_PERMISSION[useLocation().status] ?? 'granted';
  const notifications = useNotificationStatus();
  return (
    <Card>
      <Setting icon="translate" title={t('profile.language')} state={t('profile.thisLanguage')}>
        <LanguageButton kind="tonal" icon={null} />
      </Setting>
      <Permission icon="crosshairs-gps" title={t('profile.location')} status={location} ask={enableLocation} />
      {!['checking', 'unavailable'].includes(notifications) && (
        <Permission
          icon="bell-outline"
          title={t('profile.notifications')}
          status={notifications}
          ask={askForNotifications}
        />
      )}
    </Card>
  );
}
