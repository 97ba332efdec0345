import { coordinatesOf } from '@visitor-companion/rules/common/geo.js';
import { plusCodeOf } from '@visitor-companion/rules/emergency/position.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { IconButton } from '#components/IconButton';
import { LocationPrompt } from '#components/LocationPrompt';
import { Detail, IconRow } from '#components/Rows';
import { SectionHeading, Text } from '#components/Text';
import { TwoLanguages } from '#components/TwoLanguages';
import { useText } from '#hooks/useText';
import { formatAge, leftToRight } from '#i18n/format';
import { copyText, shareText } from '#services/links';
import { locate } from '#services/location';
import { layout } from '#styles/layout';
import { colours } from '#styles/theme';
import { styles } from '../index.styles';
import { accuracyWords, landmarkWords, positionText } from '../wording';

/** Any larger, and a plus code would break in two on a small phone. */
const LARGEST_FIGURES = 1.4;

function Figures({ label, children }) {
  return (
    <View>
      <Text variant="caption" soft centred>
        {label}
      </Text>
      <Text variant="title" maxFontSizeMultiplier={LARGEST_FIGURES} selectable centred style={styles.figures}>
        {leftToRight(children)}
      </Text>
    </View>
  );
}

function Position({ fix, landmark }) {
  const t = useText();
  const age = formatAge(fix.at);
  return (
    <>
      {landmark && (
        <View style={styles.spoken}>
          <TwoLanguages words={landmarkWords(landmark)} variant="section" tone="info" selectable />
        </View>
      )}
      <Figures label={t('where.coordinates')}>{coordinatesOf(fix)}</Figures>
      <Figures label={t('where.plusCode')}>{plusCodeOf(fix)}</Figures>
      <IconRow icon="crosshairs-gps">{t('where.quality', { accuracy: accuracyWords(fix), age })}</IconRow>
    </>
  );
}

function AddressPlate() {
  const t = useText();
  return (
    <View style={layout.row}>
      <View aria-hidden style={styles.plate}>
        {['building', 'zone', 'street'].map((part, index) => (
          <Text
            key={part}
            variant="caption"
            centred
            allowFontScaling={false}
            colour={colours.onPrimary}
            style={[styles.plateBox, !index && styles.plateTop]}
          >
            {t(`where.plateParts.${part}`)}
          </Text>
        ))}
      </View>
      <Text variant="small" soft style={layout.fill}>
        {t('where.plate')}
      </Text>
    </View>
  );
}

export function WhereIAm({ whereabouts }) {
  const t = useText();
  const { fix, landmark, stay } = whereabouts;
  const send = (icon, label, way) => (
    <Button small kind="tonal" icon={icon} style={styles.grow} onPress={() => way(positionText(whereabouts))}>
      {label}
    </Button>
  );

  return (
    <Card tone="info">
      <View style={layout.between}>
        <SectionHeading style={layout.fill}>{t('where.title')}</SectionHeading>
        {fix && <IconButton icon="refresh" label={t('where.update')} onPress={locate} />}
      </View>
      <LocationPrompt location={whereabouts} />
      {fix && <Position fix={fix} landmark={landmark} />}
      {stay ? <Detail label={t('where.stay')}>{stay}</Detail> : null}
      {fix || stay ? (
        <View style={layout.wrap}>
          {send('content-copy', t('common.copy'), copyText)}
          {send('share-variant', t('common.share'), shareText)}
        </View>
      ) : null}
      <AddressPlate />
    </Card>
  );
}
