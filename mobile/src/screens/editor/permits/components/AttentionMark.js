import { StatusChip } from '#components/StatusChip';
import { useText } from '#hooks/useText';

const LOOKS = {
  asked: { tone: 'neutral', icon: 'help-circle-outline' },
  corrected: { tone: 'info', icon: 'pencil-outline' },
};

/** Marks an application that waits for the applicant's answer, or that they have just corrected. */
export function AttentionMark({ application: { attention } }) {
  const t = useText();
  return attention ? <StatusChip {...LOOKS[attention]}>{t(`queue.attention.${attention}`)}</StatusChip> : null;
}
