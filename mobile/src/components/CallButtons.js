import { EMERGENCY_SERVICES } from '@visitor-companion/rules/starter/emergency.data.js';
import { Pressable, StyleSheet, View } from 'react-native';
import { useGuide } from '../hooks/useGuide';
import { useText } from '../hooks/useText';
import { callNumber } from '../services/links';
import { layout } from '../styles/layout';
import { colours, radius, shadow, size, space } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { ambulance: 'ambulance', police: 'police-badge', fire: 'fire-truck' };

/** Ambulance, Police and Fire. They wait for nothing: the built-in numbers serve until stored ones have been read. */
export function CallButtons() {
  const t = useText();
  const { items } = useGuide('emergency');
  return (
    <View style={styles.buttons}>
      {EMERGENCY_SERVICES.map(({ kind, number: builtIn }) => {
        const number = items.find((service) => service?.kind === kind)?.number || builtIn;
        return (
          <Pressable
            key={kind}
            role="button"
            onPress={() => callNumber(number)}
            style={({ pressed }) => [styles.button, pressed && layout.pressed]}
          >
            <Icon name={ICONS[kind]} size={size.iconLarge} colour={colours.onPrimary} />
            <Text variant="section" colour={colours.onPrimary} style={layout.fill}>
              {t(`calls.${kind}`)}
            </Text>
            <Text variant="title" colour={colours.onPrimary}>
              {number}
            </Text>
            <Icon name="phone" colour={colours.onPrimary} />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.button + space.xxl,
    paddingHorizontal: space.lg,
    borderRadius: radius.tile,
    backgroundColor: colours.emergency,
    ...shadow.card,
  },
});
