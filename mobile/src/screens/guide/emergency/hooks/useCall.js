import { useNavigation } from '@react-navigation/native';
import { emergencyNumber } from '@visitor-companion/rules/emergency/numbers.js';
import { useGuide } from '#hooks/useGuide';
import { noteCall } from '#services/lastCall';
import { callNumber } from '#services/links';

/** `{number, call}` of a service. The call leaves the Emergency screen showing, since that has the script. */
export function useCall(kind) {
  const navigation = useNavigation();
  const number = emergencyNumber(useGuide('emergency').items, kind);
  function call() {
    callNumber(number);
    noteCall(kind);
    navigation.navigate('Emergency');
  }
  return { number, call };
}
