import { useNavigation } from '@react-navigation/native';
import { useText } from '#hooks/useText';
import { formatQar } from '#i18n/format';
import { useStay } from './useNeed';
import { useShops } from './useShops';

/**
 * Opens the plan's form with a purchase on the arrival day, or today once the trip has begun. It is at
 * `placeId`, or else at the nearest shop that sells `offer`.
 */
export function useAddToPlan() {
  const t = useText();
  const navigation = useNavigation();
  const { firstDay } = useStay();
  const { shopsOf } = useShops();
  return ({ what, qar, offer, placeId = shopsOf(offer)[0]?.place.id }) =>
    navigation.navigate('PlanItemForm', {
      note: t('connect.planNote', { what, price: formatQar(qar) }),
      ...(firstDay && { day: firstDay }),
      ...(placeId && { placeId }),
    });
}
