import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { IconButton } from '#components/IconButton';
import { Hint, SectionHeading, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { copyText, shareText } from '#services/links';
import { locate } from '#services/location';
import { layout } from '#styles/layout';
import { colours } from '#styles/theme';
import { styles } from '../index.styles';
import { positionText } from '../wording';
import { PlateSheet } from './PlateSheet';
import { Position } from './Position';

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
      <Hint style={layout.fill}>{t('where.plate')}</Hint>
    </View>
  );
}

export function WhereIAm({ whereabouts }) {
  const t = useText();
  const { fix, plates, stay } = whereabouts;
  const [typing, setTyping] = useState(false);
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
      <Position whereabouts={whereabouts} />
      {fix || stay || plates.here ? (
        <View style={layout.wrap}>
          {send('content-copy', t('common.copy'), copyText)}
          {send('share-variant', t('common.share'), shareText)}
        </View>
      ) : null}
      <AddressPlate />
      <Button small kind="secondary" icon="pencil" onPress={() => setTyping(true)}>
        {t('plate.type')}
      </Button>
      {typing && <PlateSheet plates={plates} onClose={() => setTyping(false)} />}
    </Card>
  );
}
