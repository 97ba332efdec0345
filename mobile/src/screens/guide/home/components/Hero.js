import { useNavigation } from '@react-navigation/native';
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
import { useGreeting } from '../hooks/useGreeting';
import { styles } from '../index.styles';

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
