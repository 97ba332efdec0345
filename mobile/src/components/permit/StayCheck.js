import { entryRule } from '@visitor-companion/rules/entry/rule.js';
import { useGuide } from '#hooks/useGuide';
import { useText } from '#hooks/useText';
import { t } from '#i18n';
import { formatDays, localised } from '#i18n/format';
import { Notice } from '../Notice';

/** What is wrong with the length of a stay, from `entryRule`'s answer. */
export function stayDoubt({ stay, max_days, rule }) {
  if (stay === 'within') return undefined;
  const allowed = max_days + (stay === 'too_long' ? (rule.extension_days ?? 0) : 0);
  return t(`entry.stays.${stay}`, { allowed: formatDays(allowed) });
}

/** Questions a stay that is longer than the traveller's rule allows, and stops nobody. For a `stopover`, gives the rule. */
export function StayCheck({ nationality, days, name, stopover }) {
  useText();
  const { items } = useGuide('entry-rules');
  const answer = entryRule(items, { nationality, days, stopover });
  if (stopover) {
    const notes = answer.others.map(({ rule }) => localised(rule, 'note'));
    return <Notice title={name}>{[t(`entry.kinds.${answer.kind}`), ...notes].join('\n')}</Notice>;
  }
  const doubt = stayDoubt(answer);
  return doubt ? <Notice tone="warning" title={name}>{`${doubt} ${t('entry.stillApply')}`}</Notice> : null;
}
