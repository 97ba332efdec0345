import { toTime, weekdayOf } from '@visitor-companion/rules/common/dates.js';
import { useText } from '#hooks/useText';
import { formatDay, formatDayAndMonth, formatMinutes, formatWeekday, leftToRight, localised } from '#i18n/format';
import { Notice } from '../Notice';

const ICONS = { heat: 'weather-sunny-alert', fasting: 'weather-night', late_for_flight: 'airplane-alert' };

export const formatRanges = (ranges) =>
  ranges.map(([open, close]) => leftToRight(`${toTime(open)}–${toTime(close)}`)).join(' · ');

function fixLabel(t, { id, day, time, stay_minutes: stay, sort, edit }) {
  if (day) return t(time ? 'days.fixes.dayAndTime' : 'days.fixes.day', { day: formatDay(day), time });
  if (time) return t('days.fixes.time', { time });
  if (stay) return t(id ? 'days.fixes.stayBefore' : 'days.fixes.stay', { stay: formatMinutes(stay) });
  return t(sort ? 'days.fixes.sort' : edit ? 'days.fixes.edit' : 'days.fixes.way');
}

/** A warning of rules/plan/warnings.js about a stop on `day`. `onFix` is given its fix. */
export function WarningNotice({ warning: { kind, ranges = [], before, time, short = 0, doubt, fix }, day, onFix }) {
  const t = useText();
  const action = onFix && { label: fixLabel(t, fix), onPress: () => onFix(fix) };
  const words = t(`days.warnings.${kind}`, {
    day: `${formatWeekday(weekdayOf(day))} ${formatDayAndMonth(day)}`,
    hours: formatRanges(ranges),
    before,
    time,
    short: formatMinutes(short),
  });
  return (
    <Notice tone="warning" icon={ICONS[kind]} action={action}>
      {doubt ? `${words} ${t('days.usualHours', { holiday: localised(doubt, 'name') })}` : words}
    </Notice>
  );
}
