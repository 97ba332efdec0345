import { isStanding } from '@visitor-companion/rules/updates/order.js';
import { Notice } from '#components/Notice';
import { StatusChip } from '#components/StatusChip';
import { Hint } from '#components/Text';
import { TwoLanguages } from '#components/TwoLanguages';
import { t } from '#i18n';
import { formatInstant, localised } from '#i18n/format';

function stateOf(update) {
  if (update.withdrawn) return ['neutral', 'editor.filters.withdrawn'];
  if (!update.released) return ['info', 'editor.filters.scheduled'];
  if (!update.urgent) return ['success', 'editor.states.live'];
  return isStanding(update, new Date()) ? ['danger', 'editor.filters.urgent'] : ['neutral', 'editor.states.ended'];
}

function stateChip(update) {
  const [tone, words] = stateOf(update);
  return (
    <StatusChip tone={tone} icon={update.urgent ? 'alert' : update.pinned ? 'pin' : undefined}>
      {t(words)}
    </StatusChip>
  );
}

/** The alert as every visitor will read it, in both languages, with when it starts and ends. */
function askBeforeAlert(update) {
  if (!update.urgent || update.withdrawn) return undefined;
  const now = new Date();
  const times = { from: formatInstant(update.published_at), until: formatInstant(update.ends_at) };
  const when = !isStanding(update, now) ? 'over' : now < new Date(update.published_at) ? 'later' : 'now';
  return {
    title: t('editor.alert.title'),
    action: t(`editor.alert.actions.${when}`),
    danger: true,
    details: (
      <>
        <Notice tone="warning">{t(`editor.alert.${when}`, times)}</Notice>
        <TwoLanguages words={{ en: update.title_en, ar: update.title_ar }} />
        <TwoLanguages variant="body" words={{ en: update.body, ar: update.body_ar }} />
        <Hint>{t('editor.alert.once')}</Hint>
      </>
    ),
  };
}

const withdrawal = (update) => ({
  icon: 'bell-off-outline',
  label: t('editor.alert.withdraw'),
  question: {
    title: t('editor.alert.withdrawTitle', { name: localised(update, 'title') }),
    body: t('editor.alert.withdrawBody'),
    action: t('editor.alert.withdraw'),
    danger: true,
  },
  changes: { withdrawn: true },
});

const canWithdraw = (update) => isStanding(update, new Date()) && !update.withdrawn;

export const updates = {
  nameOf: (update) => localised(update, 'title'),
  toneOf: (update) => (canWithdraw(update) ? 'danger' : undefined),
  columns: [
    { field: 'published_at', value: (update) => formatInstant(update.published_at) },
    { field: 'active', value: stateChip, flex: 0.7 },
  ],
  groups: {
    about: [
      ['title_en', 'title_ar'],
      ['body', 'body_ar'],
    ],
    publishing: [['published_at'], ['pinned'], ['urgent'], ['ends_at'], ['withdrawn']],
  },
  inputs: {
    ends_at: ({ urgent }) => ({ hidden: !urgent }),
    withdrawn: ({ withdrawn }) => ({ hidden: !withdrawn }),
  },
  ask: askBeforeAlert,
  actions: (update) => (canWithdraw(update) ? [withdrawal(update)] : []),
};
