import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '#components/Icon';
import { IconButton } from '#components/IconButton';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatKm, formatMinutes, localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { size } from '#styles/theme';
import { styles } from '../index.styles';
import { Badge } from './Badge';
import { StopCard } from './StopCard';

const Leg = memo(function Leg({ leg: { from, km, mode, minutes }, to }) {
  const t = useText();
  const navigation = useNavigation();
  const name = localised(to, 'name');
  const ends = {
    lat: to.lat,
    lng: to.lng,
    name,
    fromLat: from.lat,
    fromLng: from.lng,
    fromName: localised(from, 'name'),
  };
  return (
    <>
      <Icon name={mode === 'walk' ? 'walk' : 'car-outline'} size={size.iconSmall} />
      <Text variant="caption" soft style={layout.fill}>
        {t(`plan.legs.${mode}`, { km: formatKm(km), time: formatMinutes(minutes) })}
      </Text>
      <IconButton
        icon="directions"
        label={t('plan.directionsTo', { name })}
        onPress={() => navigation.navigate('Route', ends)}
      />
      <IconButton icon="taxi" label={t('plan.rideTo', { name })} onPress={() => navigation.navigate('Ride', ends)} />
    </>
  );
});

export const TimelineRow = memo(function TimelineRow({ number, leg, card, first, last, actions, onMenu }) {
  return (
    <View testID="plan-stop">
      {!first && (
        <View style={styles.step}>
          <View style={styles.rail}>
            <View style={styles.line} />
          </View>
          <View style={[layout.row, styles.leg]}>{leg?.km > 0 && <Leg leg={leg} to={card.place} />}</View>
        </View>
      )}
      <View style={styles.step}>
        <View style={styles.rail}>
          <View style={[styles.lineAbove, first && styles.unseen]} />
          <Badge number={number} />
          <View style={[styles.line, last && styles.unseen]} />
        </View>
        <StopCard card={card} actions={actions} onMenu={onMenu} />
      </View>
    </View>
  );
});
