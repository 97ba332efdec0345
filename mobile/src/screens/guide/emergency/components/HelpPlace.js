import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { SERVICE_ICONS } from '#components/CallButtons';
import { Card } from '#components/Card';
import { Pin } from '#components/map/Pin';
import { OpenChip } from '#components/places/OpenChip';
import { StatusChip } from '#components/StatusChip';
import { Hint, Text } from '#components/Text';
import { useLargeText } from '#hooks/useLargeText';
import { useText } from '#hooks/useText';
import { formatKm, localised } from '#i18n/format';
import { callNumber } from '#services/links';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';

const CARE_LOOKS = {
  all: { tone: 'info', icon: 'human-male-child' },
  adults: { tone: 'warning', icon: 'human-male' },
  children: { tone: 'warning', icon: 'baby-face-outline' },
};

/** An emergency department, a pharmacy, or the station of the service `kind`. */
export function HelpPlace({ place, km, kind, marker, tone, phone }) {
  const t = useText();
  const navigation = useNavigation();
  const { lat, lng, title: name } = marker;
  const description = localised(place, 'description');
  const largeText = useLargeText();
  const distance = km !== undefined && <Text variant="strong">{formatKm(km)}</Text>;
  const action = (words, onPress, icon) => (
    <Button small kind="tonal" icon={icon} label={`${words}: ${name}`} style={styles.grow} onPress={onPress}>
      {words}
    </Button>
  );
  const actions = (
    <>
      {phone &&
        action(
          place.phone ? t('common.call') : t('nearest.callNumber', { number: phone }),
          () => callNumber(phone),
          'phone',
        )}
      {action(t('map.title'), () => navigation.navigate('Map', { lat, lng, name }))}
      {action(t('map.ride'), () => navigation.navigate('Ride', { lat, lng, name }))}
    </>
  );

  return (
    <Card tone={tone} actions={actions} onPress={() => navigation.navigate('Place', { id: place.id })}>
      <View style={[layout.row, styles.top]}>
        <Pin marker={marker} />
        <Text variant="strong" style={layout.fill}>
          {name}
        </Text>
        {!largeText && distance}
      </View>
      <View style={layout.wrap}>
        {largeText && distance}
        {kind ? (
          <StatusChip icon={SERVICE_ICONS[kind]}>{t(`subcategories.${kind}_station`)}</StatusChip>
        ) : (
          <OpenChip place={place} />
        )}
        {CARE_LOOKS[place.emergency_care] && (
          <StatusChip {...CARE_LOOKS[place.emergency_care]}>{t(`nearest.care.${place.emergency_care}`)}</StatusChip>
        )}
        {place.approximate && (
          <StatusChip tone="warning" icon="map-marker-question">
            {t('map.unconfirmed')}
          </StatusChip>
        )}
      </View>
      {description ? <Hint>{description}</Hint> : null}
    </Card>
  );
}
