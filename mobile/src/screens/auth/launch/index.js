import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CallButtons } from '#components/CallButtons';
import { FloatingButton } from '#components/FloatingButton';
import { Logo } from '#components/Logo';
import { TitleBar } from '#components/TitleBar';
import { useText } from '#hooks/useText';
import { useWide } from '#hooks/useWide';
import { inBothLanguages } from '#i18n/bothLanguages';
import { layout } from '#styles/layout';
import { colours, size, space } from '#styles/theme';

/** In both languages, since the visitor's choice has not been read yet. */
function Greeting({ onEmergency }) {
  const { bottom } = useSafeAreaInsets();
  const { en, ar } = inBothLanguages('common.emergency');
  return (
    <View style={[styles.greeting, useWide() ? layout.spread : layout.column]}>
      <Logo />
      <View style={[styles.floating, { bottom: bottom + size.tabBar + space.sm }]}>
        <FloatingButton icon="ambulance" ground={colours.emergency} onPress={onEmergency}>
          {`${en} · ${ar}`}
        </FloatingButton>
      </View>
    </View>
  );
}

function Calls() {
  const t = useText();
  return (
    <>
      <TitleBar title={t('emergency.title')} />
      <View style={styles.calls}>
        <View style={[layout.padded, layout.column]}>
          <CallButtons />
        </View>
      </View>
    </>
  );
}

/**
 * The first frame. Its Emergency button is where Home's will be, and its calls are where the Emergency screen's will be.
 * It is quick only while it uses neither Paper nor the navigators. public/index.html draws the same in HTML.
 */
export function Launch({ emergency, onEmergency, ...touchHandlers }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.ground]} {...touchHandlers}>
      {emergency ? <Calls /> : <Greeting onEmergency={onEmergency} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colours.primary },
  greeting: { flex: 1, justifyContent: 'center' },
  floating: { position: 'absolute', end: space.lg },
  calls: { flex: 1, backgroundColor: colours.page },
});
