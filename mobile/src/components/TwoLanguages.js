import { I18nManager, StyleSheet, View } from 'react-native';
import { space } from '#styles/theme';
import { Text } from './Text';

/** `{en, ar}`, the visitor's own language first, each in its own direction. `styles` may enlarge either. */
export function TwoLanguages({ words, variant = 'heading', styles: given = {}, ...props }) {
  const languages = I18nManager.isRTL ? ['ar', 'en'] : ['en', 'ar'];
  return (
    <View style={styles.pair}>
      {languages.map((language) => (
        <Text
          key={language}
          variant={variant}
          lang={language}
          accessibilityLanguage={language}
          centred
          style={[styles[language], given[language]]}
          {...props}
        >
          {words[language]}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.xs },
  en: { writingDirection: 'ltr' },
  ar: { writingDirection: 'rtl' },
});
