import { useNavigation } from '@react-navigation/native';
import { daysBetween } from '@visitor-companion/rules/common/dates.js';
import { Pressable, View } from 'react-native';
import { Icon } from '#components/Icon';
import { IconButton } from '#components/IconButton';
import { RefreshButton } from '#components/RefreshButton';
import { Skyline } from '#components/Skyline';
import { Text } from '#components/Text';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { refreshAll } from '#services/refresh';
import { layout } from '#styles/layout';
import { colours } from '#styles/theme';
import { useVisit } from '../hooks/useVisit';
import { styles } from '../index.styles';

/** Home's headline: before the visit, during it, or for a while after it. */
function useGreeting() {
  const t = useText();
  const { visit, phase, today } = useVisit();
  if (phase === 'before') return t('home.countdown', { count: daysBetween(today, visit.start_date) });
  if (phase === 'after') return t('home.farewell');
  return t(visit.end_date === today && visit.start_date !== today ? 'home.lastDay' : 'home.greeting');
}

export function Hero() {
  const t = useText();
  const navigation = useNavigation();
  const greeting = useGreeting();
  const name = useSession().user?.display_name;

  return (
    <View style={styles.hero}>
      <View style={layout.between}>
        <View style={layout.fill}>
          <Text colour={colours.onPrimary}>{name ? t('home.hello', { name }) : t('common.appName')}</Text>
          <Text variant="title" level={1} colour={colours.onPrimary}>
            {greeting}
          </Text>
        </View>
        <RefreshButton onRefresh={refreshAll} colour={colours.onPrimary} />
        <IconButton
          icon="account"
          label={t('tabs.Profile')}
          colour={colours.onPrimary}
          ground={colours.veil}
          onPress={() => navigation.navigate('Profile')}
        />
      </View>
      <Skyline style={styles.skyline} />
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Search')}
        style={({ pressed }) => [styles.pill, pressed && layout.pressed]}
      >
        <Icon name="magnify" colour={colours.accent} />
        <Text variant="strong" colour={colours.accent}>
          {t('home.search')}
        </Text>
      </Pressable>
    </View>
  );
}
