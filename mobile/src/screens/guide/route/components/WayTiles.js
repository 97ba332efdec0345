import { Pressable, View } from 'react-native';
import { Icon } from '#components/Icon';
import { LEG_ICONS } from '#components/plan/legLooks';
import { Text } from '#components/Text';
import { timeText } from '#components/transit/looks';
import { useText } from '#hooks/useText';
import { formatMinutes } from '#i18n/format';
import { layout } from '#styles/layout';
import { colours } from '#styles/theme';
import { styles } from '../index.styles';

export function WayTiles({ ways, mode: chosen, onChoose }) {
  const t = useText();
  return (
    <View role="radiogroup" aria-label={t('directions.ways')} style={styles.tiles}>
      {Object.entries(ways).map(([mode, { reason, minutes, estimated = true }]) => {
        const name = t(`directions.modes.${mode}`);
        const outcome = reason ? t(`directions.none.${reason}`) : timeText(formatMinutes(minutes), estimated);
        return (
          <Pressable
            key={mode}
            role="radio"
            aria-checked={mode === chosen}
            aria-label={`${name}: ${outcome}`}
            onPress={() => onChoose(mode)}
            // A browser gives only buttons the space key.
            onKeyDown={(event) => event.key === ' ' && onChoose(mode)}
            style={({ pressed }) => [styles.tile, mode === chosen && styles.chosen, pressed && layout.pressed]}
          >
            <Icon name={LEG_ICONS[mode]} colour={reason ? colours.textSoft : colours.accent} />
            <Text variant="label" centred>
              {name}
            </Text>
            <Text variant="caption" soft={Boolean(reason) && mode !== chosen} centred>
              {outcome}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
