import { toTime, weekdayOf } from '@visitor-companion/rules/common/dates.js';
import { useText } from '#hooks/useText';
import { formatDay, formatDayAndMonth, formatMinutes, formatWeekday, leftToRight } from '#i18n/format';
import { Button } from '../Button';
import { Notice } from '../Notice';

export const formatRanges = (ranges) =>
  ranges.map(([open, close]) => leftToRight(`${toTime(open)}–${toTime(close)}`)).join(' · ');

/** A warning of rules/plan/warnings.js about a stop on `day`. `onFix` is given its fix. */
export function WarningNotice({ warning: { kind, ranges = [], before, short = 0, fix }, day, onFix }) {
  const t = useText();
  function fixLabel() {
    if (fix.day) return t('plan.fixes.day', { day: formatDay(fix.day) });
    if (fix.time) return t('plan.fixes.time', { time: fix.time });
    return t(fix.sort ? 'plan.fixes.sort' : 'plan.fixes.edit');
  }
  const action = onFix && (
    <Button small kind="secondary" onPress={() => onFix(fix)}>
      {fixLabel()}
    </Button>
  );
  return (
    <Notice tone="warning" actions={action}>
      {t(`plan.warnings.${kind}`, {
        day: `${formatWeekday(weekdayOf(day))} ${formatDayAndMonth(day)}`,
        hours: formatRanges(ranges),
        before,
        short: formatMinutes(short),
      })}
    </Notice>
  );
}
