import { useNavigation } from '@react-navigation/native';
import { useText } from '#hooks/useText';
import { formatQar } from '#i18n/format';
import { useStay } from './useNeed';

/** Opens the plan's form with a purchase on the arrival day, or today once the trip has begun. */
export function useAddToPlan() {
  const t = useText();
  const navigation = useNavigation();
  const { firstDay } = useStay();
  return ({ what, qar, placeId }) =>
    navigation.navigate('PlanItemForm', {
      note: t('connect.planNote', { what, price: formatQar(qar) }),
      ...(firstDay && { day: firstDay }),
      ...(placeId && { placeId }),
    });
}
