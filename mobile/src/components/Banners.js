import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useOffline, useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { formatInstant } from '#i18n/format';
import { size, space, tones } from '#styles/theme';
import { IconRow } from './Rows';

export function Banner({ tone, icon, onPress, homeBar = 0, children }) {
  const style = [styles.banner, { backgroundColor: tones[tone].tint, paddingBottom: space.sm + homeBar }];
  const row = (
    <IconRow icon={icon} tone={tone}>
      {children}
    </IconRow>
  );
  return onPress ? (
    <Pressable role="button" onPress={onPress} style={[style, styles.pressable]}>
      {row}
    </Pressable>
  ) : (
    <View role="status" style={style}>
      {row}
    </View>
  );
}

export function OfflineBanner({ homeBar }) {
  const t = useText();
  const offline = useOffline();
  const updatedAt = useSelector((state) => state.connection.updatedAt);
  if (!offline) return null;
  return (
    <Banner tone="warning" icon="cloud-off-outline" homeBar={homeBar}>
      {updatedAt ? t('sync.offline', { time: formatInstant(updatedAt) }) : t('sync.offlineBuiltIn')}
    </Banner>
  );
}

/** Says when the queue needs the visitor: to update the app, to sign in again, or to repair a refused change. */
export function AccountBanner() {
  const t = useText();
  const navigation = useNavigation();
  const { expired } = useSession();
  const refused = useSelector((state) => state.queue.some((change) => change.refused));
  const tooOld = useSelector((state) => state.connection.syncFailure === 'app_too_old');
  if (tooOld)
    return (
      <Banner tone="warning" icon="update">
        {t('errors.app_too_old')}
      </Banner>
    );
  if (expired)
    return (
      <Banner tone="info" icon="login" onPress={() => navigation.navigate('SignIn')}>
        {t('sync.expired')}
      </Banner>
    );
  return refused ? (
    <Banner tone="danger" icon="alert-circle-outline" onPress={() => navigation.navigate('Unsent')}>
      {t('sync.refusedBanner')}
    </Banner>
  ) : null;
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', paddingHorizontal: space.lg, paddingTop: space.sm },
  pressable: { minHeight: size.touch },
});
