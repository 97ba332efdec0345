import { emergencyNumber, SERVICE_KINDS } from '@visitor-companion/rules/emergency/numbers.js';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useGuide } from '#hooks/useGuide';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { noteCall } from '#services/lastCall';
import { copyText, openDialler } from '#services/links';
import { layout } from '#styles/layout';
import { colours, radius, shadow, size, space } from '#styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { Text } from './Text';

export const SERVICE_ICONS = { ambulance: 'ambulance', police: 'police-badge', fire: 'fire-truck' };

/** The buttons' words are large already. Beyond this they would push Fire off a small screen. */
const LARGEST_TEXT = 1.4;

/**
 * Ambulance, Police and Fire, or only those of `kinds`. They wait for nothing: the built-in numbers serve until stored
 * ones have been read. No system says whether a call went through, so a press also offers the number to copy.
 */
export function CallButtons({ kinds = SERVICE_KINDS }) {
  const t = useText();
  const { items } = useGuide('emergency');
  const [dialled, setDialled] = useState();

  function call(kind, number) {
    openDialler(number);
    noteCall(kind);
    setDialled(number);
  }

  const words = { colour: colours.onPrimary, maxFontSizeMultiplier: LARGEST_TEXT };
  const copy = dialled && (
    <Button small kind="secondary" icon="content-copy" onPress={() => copyText(dialled)}>
      {t('emergency.copyNumber', { number: leftToRight(dialled) })}
    </Button>
  );

  return (
    <View style={styles.buttons}>
      {kinds.map((kind) => {
        const number = emergencyNumber(items, kind);
        return (
          <Pressable
            key={kind}
            role="button"
            aria-label={`${t(`calls.${kind}`)} ${number}`}
            onPress={() => call(kind, number)}
            style={({ pressed }) => [styles.button, pressed && layout.pressed]}
          >
            <Icon name={SERVICE_ICONS[kind]} size={size.iconLarge} colour={colours.onPrimary} />
            <View style={[layout.fill, layout.wrap, styles.words]}>
              <Text variant="section" {...words}>
                {t(`calls.${kind}`)}
              </Text>
              <Text variant="title" {...words}>
                {leftToRight(number)}
              </Text>
            </View>
            <Icon name="phone" colour={colours.onPrimary} />
          </Pressable>
        );
      })}
      {dialled && (
        <Notice tone="neutral" icon="phone-alert" actions={copy}>
          {t('emergency.noCall', { number: leftToRight(dialled) })}
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
  words: { justifyContent: 'space-between', rowGap: 0 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.button + space.xxl,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
    backgroundColor: colours.emergency,
    ...shadow.card,
  },
});
