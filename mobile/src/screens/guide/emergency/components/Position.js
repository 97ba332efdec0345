import { coordinatesOf } from '@visitor-companion/rules/common/geo.js';
import { plusCodeOf } from '@visitor-companion/rules/emergency/position.js';
import { View } from 'react-native';
import { LocationPrompt } from '#components/LocationPrompt';
import { Detail, IconRow } from '#components/Rows';
import { Caption, Text } from '#components/Text';
import { TwoLanguages } from '#components/TwoLanguages';
import { useText } from '#hooks/useText';
import { formatAge, leftToRight } from '#i18n/format';
import { styles } from '../index.styles';
import { accuracyWords, placeWords } from '../wording';

/** Any larger, and a plus code would break in two on a small phone. */
const LARGEST_FIGURES = 1.4;

function Figures({ label, children }) {
  return (
    <View>
      <Caption centred>{label}</Caption>
      <Text variant="title" maxFontSizeMultiplier={LARGEST_FIGURES} selectable centred style={styles.figures}>
        {leftToRight(children)}
      </Text>
    </View>
  );
}

/** All that is known of where the visitor is, to be read aloud. `brief` is smaller, and has no plus code. */
export function Position({ whereabouts, brief }) {
  const t = useText();
  const { fix, road, stay } = whereabouts;
  return (
    <>
      <LocationPrompt location={whereabouts} />
      {placeWords(whereabouts).map((words, index) => (
        <View key={words.en} style={styles.spoken}>
          <TwoLanguages words={words} variant={brief || index ? 'strong' : 'section'} tone="info" selectable />
        </View>
      ))}
      {fix && (
        <>
          <Figures label={t('where.coordinates')}>{coordinatesOf(fix)}</Figures>
          {!brief && <Figures label={t('where.plusCode')}>{plusCodeOf(fix)}</Figures>}
          <IconRow icon="crosshairs-gps">
            {t('where.quality', { accuracy: accuracyWords(fix), age: formatAge(fix.at) })}
          </IconRow>
        </>
      )}
      {road && !brief && <IconRow icon="map-outline">{t('plate.roadSource')}</IconRow>}
      {stay ? <Detail label={t('where.stay')}>{stay}</Detail> : null}
    </>
  );
}
