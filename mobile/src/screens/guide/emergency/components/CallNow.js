import { FloatingButton } from '#components/FloatingButton';
import { useText } from '#hooks/useText';
import { colours } from '#styles/theme';
import { useCall } from '../hooks/useCall';

/** Keeps the emergency number one tap away on the pages behind Emergency. For Screen's `floating`. */
export function CallNow({ kind = 'ambulance' }) {
  const t = useText();
  const { number, call } = useCall(kind);
  return (
    <FloatingButton icon="phone" ground={colours.emergency} onPress={call}>
      {t('nearest.callNumber', { number })}
    </FloatingButton>
  );
}
