import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useText } from '#hooks/useText';
import { formatKm, localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { space } from '#styles/theme';
import { Card } from '../Card';
import { StatusChip } from '../StatusChip';
import { Hint, Text } from '../Text';
import { OpenChip } from './OpenChip';
import { PlaceBadge } from './PlaceBadge';

/** A place's open state, and whatever else a visitor should know before setting out. */
export function PlaceChips({ place, at }) {
  const t = useText();
  return (
    <View style={layout.wrap}>
      <OpenChip place={place} at={at} />
      {place.emergency_care ? <StatusChip tone="info">{t(`places.care.${place.emergency_care}`)}</StatusChip> : null}
      {place.urgent_care ? <StatusChip tone="info">{t(`places.urgent.${place.urgent_care}`)}</StatusChip> : null}
      {place.no_road ? <StatusChip tone="warning">{t('places.noRoad')}</StatusChip> : null}
      {place.approximate ? <StatusChip tone="warning">{t('places.approximate')}</StatusChip> : null}
    </View>
  );
}

/** A place as a card, which opens its page unless given `onPress`. `km`, `at`, `actions` and children are optional. */
export function PlaceRow({ place, km, at, onPress, actions, children }) {
  const t = useText();
  const navigation = useNavigation();
  return (
    <Card
      testID="place-row"
      onPress={onPress ?? (() => navigation.navigate('Place', { id: place.id }))}
      actions={actions}
    >
      <View style={styles.row}>
        <PlaceBadge place={place} />
        <View style={styles.words}>
          <Text variant="strong">{localised(place, 'name')}</Text>
          <View style={layout.between}>
            <Hint style={layout.shrink}>{t(`subcategories.${place.subcategory}`)}</Hint>
            {typeof km === 'number' && (
              <Text variant="label" tone="info">
                {formatKm(km)}
              </Text>
            )}
          </View>
          <PlaceChips place={place} at={at} />
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.md }, words: { flex: 1, gap: space.xs } });
