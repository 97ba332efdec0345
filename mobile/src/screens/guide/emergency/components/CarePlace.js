import { useNavigation } from '@react-navigation/native';
import { stayFields } from '@visitor-companion/rules/plan/bookings.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Notice } from '#components/Notice';
import { OpenChip } from '#components/places/OpenChip';
import { DriverCard } from '#components/plan/DriverCard';
import { SourceLine } from '#components/SourceLine';
import { StatusChip } from '#components/StatusChip';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatMinutes, localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';

const LOOKS = {
  emergency: { tone: 'danger', icon: 'hospital-box' },
  childrens: { tone: 'danger', icon: 'baby-face-outline' },
  urgent: { tone: 'warning', icon: 'medical-bag' },
};

/** An entry of `whereToGo`, with three ways to get there. */
export function CarePlace({ place, care, minutes }) {
  const t = useText();
  const navigation = useNavigation();
  const [showing, setShowing] = useState(false);
  const name = localised(place, 'name');
  const description = localised(place, 'description');
  const end = { lat: place.lat, lng: place.lng, name };
  const action = (words, onPress, kind = 'tonal') => (
    <Button small kind={kind} label={`${words}: ${name}`} style={styles.grow} onPress={onPress}>
      {words}
    </Button>
  );
  const actions = (
    <>
      {action(t('common.directions'), () => navigation.navigate('Route', { ...end, mode: 'drive' }), 'primary')}
      {action(t('map.ride'), () => navigation.navigate('Ride', end))}
      {action(t('care.driver'), () => setShowing(true))}
      {showing && <DriverCard stay={stayFields(place)} onClose={() => setShowing(false)} />}
    </>
  );

  return (
    <Card
      testID="care-place"
      tone={LOOKS[care].tone}
      actions={actions}
      onPress={() => navigation.navigate('Place', { id: place.id })}
    >
      <Text variant="heading">{name}</Text>
      <View style={layout.wrap}>
        <StatusChip tone="info" icon="car">
          {t('care.minutes', { time: formatMinutes(Math.max(minutes, 1)) })}
        </StatusChip>
        <StatusChip {...LOOKS[care]}>{t(`care.kinds.${care}`)}</StatusChip>
        <OpenChip place={place} />
      </View>
      {description ? <Text variant="small">{description}</Text> : null}
      {place.approximate && (
        <Notice tone="warning" icon="map-marker-question" title={t('map.unconfirmed')}>
          {t('care.approximate')}
        </Notice>
      )}
      <SourceLine {...place} />
    </Card>
  );
}
