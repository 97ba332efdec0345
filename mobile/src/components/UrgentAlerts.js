import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { useText } from '#hooks/useText';
import { useUrgentAlerts } from '#hooks/useUpdates';
import { formatInstant, localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { radius, space, tones } from '#styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A banner for each urgent alert that stands. It cannot be dismissed. */
export function UrgentAlerts() {
  const t = useText();
  const navigation = useNavigation();
  return useUrgentAlerts().map((alert) => (
    <View key={alert.id} role="alert">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Update', { id: alert.id })}
        style={({ pressed }) => [styles.banner, pressed && layout.pressed]}
      >
        <Icon name="alert" colour={tones.danger.text} />
        <View style={layout.fill}>
          <Text variant="strong" tone="danger" numberOfLines={3}>
            {localised(alert, 'title')}
          </Text>
          <Text variant="caption" tone="danger">
            {t('updates.urgentUntil', { time: formatInstant(alert.ends_at) })}
          </Text>
        </View>
        <Icon name="chevron-right" colour={tones.danger.text} mirrored />
      </Pressable>
    </View>
  ));
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: tones.danger.solid,
    backgroundColor: tones.danger.tint,
  },
});
