import { coordinatesOf } from '@visitor-companion/rules/common/geo.js';
import { inLanguage } from '@visitor-companion/rules/common/text.js';
import { plateOf } from '@visitor-companion/rules/plan/bookings.js';
import { StyleSheet, View } from 'react-native';
import { usePlaces } from '#hooks/usePlaces';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { colours, radius, space } from '#styles/theme';
import { PhoneRow } from '../PhoneRow';
import { Sheet } from '../Sheet';
import { Hint, Text } from '../Text';

function InLanguage({ language, stay, place, sizes: [plea, name, rest] }) {
  const t = useText();
  const line = (variant, words) =>
    words ? (
      <Text
        selectable
        centred
        variant={variant}
        lang={language}
        accessibilityLanguage={language}
        style={styles[language]}
      >
        {words}
      </Text>
    ) : null;
  const address = language === 'ar' && place?.address_ar ? place.address_ar : stay.address;
  return (
    <View style={styles.words}>
      {line(plea, t('bookings.driver.plea', { lng: language }))}
      {line(name, inLanguage(stay, 'name', language))}
      {line(rest, plateOf(stay, language))}
      {line(rest, address)}
    </View>
  );
}

/** A stay's name and address in large Arabic, to hold up to a driver, with the English under it. It needs no signal. */
export function DriverCard({ stay, onClose }) {
  const t = useText();
  const place = usePlaces().byId.get(stay.place_id);
  return (
    <Sheet title={t('bookings.driver.title')} onClose={onClose}>
      <View testID="driver-card" style={styles.card}>
        <InLanguage language="ar" stay={stay} place={place} sizes={['section', 'hero', 'section']} />
      </View>
      <InLanguage language="en" stay={stay} place={place} sizes={['small', 'heading', 'body']} />
      {typeof stay.lat === 'number' && (
        <Hint selectable centred>
          {leftToRight(coordinatesOf(stay))}
        </Hint>
      )}
      {stay.phone ? <PhoneRow label={t('bookings.stay.phone')} number={stay.phone} /> : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.card, borderWidth: 2, borderColor: colours.accent },
  words: { gap: space.sm },
  ar: { writingDirection: 'rtl' },
  en: { writingDirection: 'ltr' },
});
