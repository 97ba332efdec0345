import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { Card } from '#components/Card';
import { Notice } from '#components/Notice';
import { Facts } from '#components/permit/Facts';
import { STATE_LOOKS } from '#components/permit/StateChip';
import { IconRow } from '#components/Rows';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatDate } from '#i18n/format';
import { Reference } from './Reference';

export function ErasureNotice({ application: { erase_on: date, state } }) {
  const t = useText();
  if (!date) return null;
  return (
    <Notice tone="warning" icon="timer-sand" title={t('retention.due', { date: formatDate(date) })}>
      {t(state === 'draft' ? 'retention.draftBody' : 'retention.dueBody')}
    </Notice>
  );
}

/** What stays of an application once its details are erased. */
export function Erased({ application }) {
  const t = useText();
  const { state, outcome, events, reference, erased_at: erased } = application;
  function headline() {
    if (outcome.granted > 0 && outcome.total > 1) return t('family.approvedFor', outcome);
    return t(events.some(({ to_state: to }) => to === state) ? `permit.states.${state}` : 'retention.undecided');
  }
  return (
    <Card tone={STATE_LOOKS[state].tone}>
      <Text variant="section" level={2}>
        {headline()}
      </Text>
      <Facts application={application} />
      <IconRow icon="shield-check-outline">
        {t('retention.erased', { date: formatDate(qatarDate(new Date(erased))) })}
      </IconRow>
      <Reference reference={reference} />
    </Card>
  );
}
