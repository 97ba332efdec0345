import { I18nManager, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { colours, radius, size, space } from '#styles/theme';
import { IconButton } from './IconButton';
import { TapShield } from './TapShield';
import { Text } from './Text';

/**
 * A dialog, shown while it is mounted. It is built on the system's Modal, which holds the keyboard's focus and
 * closes on Escape or Back; Paper's does neither in a browser. With `tall`, its content scrolls by itself.
 */
export function Sheet({ title, onClose, actions, tall, children }) {
  const t = useText();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          dir={I18nManager.isRTL ? 'rtl' : 'ltr'}
          style={[styles.ground, { paddingTop: top + space.lg, paddingBottom: bottom + space.lg }]}
        >
          <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
          <View style={[styles.sheet, tall && layout.fill]}>
            <View style={[layout.between, styles.head]}>
              <Text variant="heading" level={2} style={layout.fill}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} colour={colours.textSoft} onPress={onClose} />
            </View>
            {tall
              ? children
              : children && (
                  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                    {children}
                  </ScrollView>
                )}
            {actions && <View style={[layout.wrap, styles.actions]}>{actions}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  ground: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  sheet: {
    width: '100%',
    maxWidth: size.phone - space.xxxl,
    maxHeight: '100%',
    borderRadius: radius.tile,
    backgroundColor: colours.card,
    overflow: 'hidden',
  },
  head: { paddingStart: space.lg, paddingEnd: space.sm, paddingVertical: space.sm },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
  actions: { justifyContent: 'flex-end', padding: space.lg, paddingTop: space.sm },
});
