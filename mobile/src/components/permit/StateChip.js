import { useText } from '#hooks/useText';
import { StatusChip } from '../StatusChip';

export const STATE_LOOKS = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  submitted: { tone: 'info', icon: 'send-check-outline' },
  under_review: { tone: 'warning', icon: 'clock-outline' },
  approved: { tone: 'success', icon: 'check-decagram-outline' },
  past: { tone: 'neutral', icon: 'history' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
  withdrawn: { tone: 'neutral', icon: 'undo' },
};

export function StateChip({ state }) {
  const t = useText();
  return <StatusChip {...STATE_LOOKS[state]}>{t(`permit.states.${state}`)}</StatusChip>;
}
