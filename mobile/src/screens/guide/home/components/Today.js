// Loaded on demand, since it reads the places, the timetable and the streets.
import { useNavigation } from '@react-navigation/native';
import { addDays, qatarMinutes } from '@visitor-companion/rules/common/dates.js';
import { AIRPORT } from '@visitor-companion/rules/plan/bookings.js';
import { itemsOn } from '@visitor-companion/rules/plan/days.js';
import { settingOf } from '@visitor-companion/rules/plan/fixes.js';
import { BEFORE_TAKE_OFF, movementsOf } from '@visitor-companion/rules/plan/frame.js';
import { stopsOf } from '@visitor-companion/rules/plan/stops.js';
import { restOfDay } from '@visitor-companion/rules/plan/today.js';
import { Button } from '#components/Button';
import { IconCircle } from '#components/Icon';
import { PlaceBadge } from '#components/places/PlaceBadge';
import { formatClock, formatFlight, formatLeaving } from '#components/plan/bookingWords';
import { legEnds } from '#components/plan/legLooks';
import { RunningLate } from '#components/plan/RunningLate';
import { Tick } from '#components/plan/Tick';
import { itemWords } from '#components/plan/words';
import { useNow } from '#hooks/useNow';
import { usePlaces } from '#hooks/usePlaces';
import { usePlanContext } from '#hooks/usePlanContext';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { t } from '#i18n';
import { formatMinutes, localised } from '#i18n/format';
import { editUndoably } from '#services/planChanges';
import { DayCard } from './DayCard';

/** Within this of the time to leave, the card counts down. */
const SOON = 45;
/** A landing leads the card for this long, which is until a ride to the hotel has been found. */
const ARRIVING = 90;
/** After this hour it is too late to offer to plan the day. */
const EVENING = 20 * 60;

const nameOf = ({ item, place }) => itemWords(item, place).title;
const withTime = (stop) => [stop.item.time, nameOf(stop)].filter(Boolean).join(' · ');

function headlineOf({ at, stay, leg, leaveAt }, { today, now }) {
  const clock = (minutes) => ({ time: formatClock(today, minutes) });
  if (at === undefined) return t('today.anyTime');
  if (at <= now)
    return `${t('today.now')} · ${stay ? t('today.until', clock(at + stay)) : t('today.since', clock(at))}`;
  if (!leg) return t('today.startsAt', clock(at));
  if (leaveAt <= now) return t('today.leaveNow');
  const wait = leaveAt - now;
  return t(wait <= SOON ? 'today.leaveIn' : 'today.leaveBy', { ...clock(leaveAt), wait: formatMinutes(wait) });
}

/** The next thing that has a time to keep, with a flight before all else. */
function afterOf([, ...later], airport, day) {
  if (airport) return { icon: 'airplane-takeoff', text: formatLeaving(airport, day) };
  const stop = later.find(({ at }) => at !== undefined) ?? later[0];
  if (!stop) return { icon: 'flag-checkered', text: t('today.lastStop') };
  const text =
    stop.leg && stop.at !== undefined
      ? t('today.thenLeave', { time: formatClock(day, stop.leaveAt), name: nameOf(stop) })
      : t('today.then', { name: withTime(stop) });
  return { icon: 'clock-outline', text };
}

function NextStop({ card, day: { stops, setting, ahead, airport }, now }) {
  const navigation = useNavigation();
  const [stop] = ahead;
  const { item, place, leg, at, leaveAt } = stop;
  const name = nameOf(stop);
  const onTheWay = leg && !(at <= now);
  // With no starting point, directions begin where the visitor is.
  const directions = () => navigation.navigate('Route', { ...legEnds({ to: place }), mode: leg?.mode });
  return (
    <DayCard
      {...card}
      tone={onTheWay && leaveAt <= now ? 'warning' : 'info'}
      headline={headlineOf(stop, { ...card, now })}
      picture={place ? <PlaceBadge place={place} /> : <IconCircle name="note-text-outline" tone="neutral" />}
      title={name}
      detail={[
        item.time,
        onTheWay ? t(`today.ways.${leg.mode}`, { time: formatMinutes(leg.minutes) }) : itemWords(item, place).detail,
      ]
        .filter(Boolean)
        .join(' · ')}
      tick={
        <Tick
          name={name}
          done={false}
          onChange={(done) => editUndoably([{ id: item.id, done }], t('today.tickedOff', { name }))}
        />
      }
      after={afterOf(ahead, airport, card.today)}
      actions={
        (place || ahead.some((one) => one.at !== undefined) || undefined) && (
          <>
            {place && (
              <Button small icon="directions" onPress={directions}>
                {t('common.directions')}
              </Button>
            )}
            <RunningLate stops={stops} setting={setting} ahead={ahead} />
          </>
        )
      }
    />
  );
}

function FlightOut({ card, airport, now }) {
  const navigation = useNavigation();
  const { flight, by, from, leaveAt } = airport;
  const clock = (minutes) => ({ time: formatClock(card.today, minutes) });
  const due = now >= by ? 'today.goodFlight' : leaveAt <= now && 'today.airportNow';
  const ride = (
    <Button small icon="taxi" onPress={() => navigation.navigate('Ride', legEnds({ to: AIRPORT }))}>
      {t('bookings.day.ride')}
    </Button>
  );
  return (
    <DayCard
      {...card}
      tone={now < by && leaveAt - now <= SOON ? 'warning' : 'info'}
      headline={due ? t(due) : formatLeaving(airport, card.today)}
      picture={<IconCircle name="airplane-takeoff" />}
      title={formatFlight(flight)}
      detail={t('today.takesOff', clock(by + BEFORE_TAKE_OFF))}
      after={
        now < by &&
        from && { icon: 'map-marker-outline', text: t('bookings.day.leaveFrom', { name: localised(from, 'name') }) }
      }
      actions={now < by + BEFORE_TAKE_OFF ? ride : undefined}
    />
  );
}

function Landing({ card, landing: { flight }, day: { ahead, airport, setting } }) {
  const navigation = useNavigation();
  const { place } = setting.frame.start;
  const hotel = place !== AIRPORT && place;
  const name = hotel && localised(hotel, 'name');
  const ride = hotel ? (
    <Button small icon="taxi" onPress={() => navigation.navigate('Ride', legEnds({ from: AIRPORT, to: hotel }))}>
      {t('today.rideToHotel')}
    </Button>
  ) : undefined;
  return (
    <DayCard
      {...card}
      headline={t('bookings.day.land', { time: flight.arrives_time })}
      picture={<IconCircle name="airplane-landing" />}
      title={formatFlight(flight)}
      detail={name && t('today.then', { name })}
      after={(ahead.length > 0 || airport) && afterOf([flight, ...ahead], !ahead.length && airport, card.today)}
      actions={ride}
    />
  );
}

function tomorrowWords(day, { ahead: [first], airport }) {
  const what = first ? withTime(first) : airport && formatLeaving(airport, day);
  return what ? t('today.tomorrow', { what }) : t('today.tomorrowFree');
}

function FreeDay({ card, day: { stops, setting }, dayOn, now }) {
  const navigation = useNavigation();
  const { trip, today } = card;
  const tomorrow = addDays(today, 1);
  const { place } = setting.frame.end;
  const last = today >= trip.end_date;
  const plan = (
    <Button small icon="creation" onPress={() => navigation.navigate('PlanForMe', { tripId: trip.id, day: today })}>
      {t('today.planToday')}
    </Button>
  );
  return (
    <DayCard
      {...card}
      headline={t(stops.length ? 'today.nothingMore' : 'today.nothingYet')}
      title={t('today.free')}
      detail={!last && place && t('bookings.day.night', { name: localised(place, 'name') })}
      after={{
        icon: 'calendar-arrow-right',
        text: last ? t('today.lastDay') : tomorrowWords(tomorrow, dayOn(tomorrow)),
      }}
      actions={now < EVENING && !setting.frame.away ? plan : undefined}
    />
  );
}

/** What is next on a day of the trip, and when to leave for it. */
export default function Today(card) {
  useText();
  const now = qatarMinutes(useNow());
  const context = usePlanContext(card.trip);
  const { items } = useRecords('plan-items');
  const { byId, loading } = usePlaces();
  if (loading) return <DayCard {...card} />;

  function dayOn(date, minutes = -Infinity) {
    const [stops, setting] = [stopsOf(itemsOn(items, card.trip.id, date), byId), settingOf(date, context)];
    return { stops, setting, ...restOfDay(stops, setting, minutes) };
  }
  const day = dayOn(card.today, now);
  const landing = movementsOf(context.bookings.flights, card.today).find(
    ({ flight }) => flight === day.setting.frame.start.flight,
  );
  if (now < landing?.at + ARRIVING && !day.stops.some(({ item }) => item.done))
    return <Landing card={card} landing={landing} day={day} />;
  if (day.ahead.length) return <NextStop card={card} day={day} now={now} />;
  if (day.airport) return <FlightOut card={card} airport={day.airport} now={now} />;
  return <FreeDay card={card} day={day} dayOn={dayOn} now={now} />;
}
