import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { PICK_UP_MINUTES } from '@visitor-companion/rules/plan/legs.js';
import { Card } from '#components/Card';
import { Notice } from '#components/Notice';
import { IconRow } from '#components/Rows';
import { Hint, SectionHeading } from '#components/Text';
import { timeText } from '#components/transit/looks';
import { wayLength } from '#components/transit/ways';
import { useText } from '#hooks/useText';
import { formatDay, formatMinutes } from '#i18n/format';

const LONG_WAIT_MINUTES = 45;
const MINUTE_MS = 60_000;

function LastBack({ back, lineById }) {
  const t = useText();
  const byBus = back.steps.some(({ line_id }) => lineById.get(line_id)?.mode === 'bus');
  const gone = back.wait < 0;
  const time = timeText(back.departure, back.estimated);
  return (
    <IconRow icon="weather-night" tone={gone ? 'warning' : undefined}>
      {t(`directions.back.${gone ? 'gone' : byBus ? 'bus' : 'train'}`, { time })}
    </IconRow>
  );
}

/** When to leave and when one gets there, under whatever is awkward about that. */
export function Summary({ mode, way, asked, now, lineById, onLeaveNow }) {
  const t = useText();
  const { estimated = true, wait, minutes } = way;
  const leaves = new Date(asked.at.getTime() + wait * MINUTE_MS);
  const day = qatarDate(leaves);
  const time = timeText(way.departure, estimated);
  const leave = day === qatarDate(now) ? time : t('directions.dayAndTime', { time, day: formatDay(day) });
  const times = [t('transit.arrive', { time: timeText(way.arrival, estimated) }), t('transit.leave', { time: leave })];
  const [answer, rest] = asked.arriveBy ? times.reverse() : times;
  const idle = asked.arriveBy ? -wait - minutes : wait;
  const awkward = asked.arriveBy ? 'directions.early' : way.tomorrow ? 'transit.overForToday' : 'transit.longWait';
  const leaveNow = { label: t('directions.leaveNow'), onPress: onLeaveNow };

  return (
    <>
      {now - leaves >= MINUTE_MS && (
        <Notice tone="warning" icon="clock-alert-outline" action={leaveNow}>
          {t('directions.passed')}
        </Notice>
      )}
      {idle >= LONG_WAIT_MINUTES && (
        <Notice tone="warning" icon="clock-alert-outline">
          {t(awkward, { time, wait: formatMinutes(idle) })}
        </Notice>
      )}
      <Card tone="info" testID="route-summary">
        <SectionHeading>{answer}</SectionHeading>
        <Hint>{[mode === 'transit' ? formatMinutes(minutes) : wayLength(way, mode), rest].join(' · ')}</Hint>
        {mode === 'drive' && (
          <IconRow icon="traffic-light-outline">{t('directions.freeFlow', { minutes: PICK_UP_MINUTES })}</IconRow>
        )}
        {way.back && <LastBack back={way.back} lineById={lineById} />}
      </Card>
    </>
  );
}
