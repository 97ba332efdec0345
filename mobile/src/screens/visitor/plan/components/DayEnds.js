import { useNavigation } from '@react-navigation/native';
import { AIRPORT, dayInQatar, lacksTime, leavesQatar, stayOnNight } from '@visitor-companion/rules/plan/bookings.js';
import { dayFrame, leavingFor, stopoverOf } from '@visitor-companion/rules/plan/frame.js';
import { legBetween } from '@visitor-companion/rules/plan/legs.js';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { IconCircle } from '#components/Icon';
import { Notice } from '#components/Notice';
import { flightIcon, formatClock, formatFlight, formatTimeOn } from '#components/plan/bookingWords';
import { DriverCard } from '#components/plan/DriverCard';
import { LinkRow } from '#components/Rows';
import { Hint, Text } from '#components/Text';
import { useBookings } from '#hooks/useBookings';
import { useText } from '#hooks/useText';
import { useTravel } from '#hooks/useTravel';
import { formatMinutes, localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { size } from '#styles/theme';

/** With less than this outside the airport, the drive to town and back leaves no time there. */
const WORTH_LEAVING = 120;

function useFrame(trip, day) {
  const bookings = useBookings(trip.id);
  const travel = useTravel();
  return useMemo(() => {
    const minutesBetween = (from, to) => legBetween(from, to, travel).minutes;
    return { ...bookings, minutesBetween, frame: dayFrame(bookings, day, minutesBetween) };
  }, [bookings, day, travel]);
}

function EndCard({ trip, icon, title, lines, tone = 'neutral', actions }) {
  const navigation = useNavigation();
  return (
    <Card tone={tone} actions={actions} onPress={() => navigation.navigate('Bookings', { tripId: trip.id })}>
      <View style={layout.row}>
        <IconCircle name={icon} size={size.touch} />
        <View style={layout.fill}>
          <Text variant="strong">{title}</Text>
          {lines.filter(Boolean).map((line) => (
            <Hint key={line}>{line}</Hint>
          ))}
        </View>
      </View>
    </Card>
  );
}

function Stopover({ stopover: { day, minutes, from, to } }) {
  const t = useText();
  const title = t('bookings.stopover.length', { time: formatMinutes(minutes) });
  const free = { time: formatMinutes(Math.max(0, to - from)), from: formatClock(day, from), to: formatClock(day, to) };
  const short = to - from < WORTH_LEAVING;
  return (
    <Notice tone={short ? 'warning' : 'info'} icon="timer-sand" title={title}>
      {t(short ? 'bookings.stopover.tooShort' : 'bookings.stopover.free', free)}
    </Notice>
  );
}

/** What comes before a day's stops: the landing, or the hotel that the day starts from. */
export function DayStart({ trip, day }) {
  const t = useText();
  const navigation = useNavigation();
  const { flights, frame } = useFrame(trip, day);
  const { place, at, flight } = frame.start;
  const name = place && localised(place, 'name');
  const stopover = stopoverOf(flights);
  const untimed = flights.filter((one) => lacksTime(one) && (dayInQatar(one) ?? trip.start_date) === day);
  return (
    <>
      {stopover && <Stopover stopover={stopover} />}
      {frame.away && <Notice icon="airplane">{t('bookings.day.away')}</Notice>}
      {untimed.map((one) => (
        <LinkRow
          key={one.id}
          icon={flightIcon(one)}
          tone="warning"
          title={formatFlight(one)}
          hint={t('bookings.flight.needsTime')}
          onPress={() => navigation.navigate('FlightForm', { id: one.id })}
        />
      ))}
      {flight && (
        <EndCard
          trip={trip}
          icon="airplane-landing"
          title={t('bookings.day.land', { time: formatTimeOn(day, flight.arrives_on, flight.arrives_time) })}
          lines={[
            formatFlight(flight),
            t(place === AIRPORT ? 'bookings.day.out' : 'bookings.day.free', { name, time: formatClock(day, at) }),
          ]}
        />
      )}
      {!flight && place && (
        <EndCard trip={trip} icon="bed-outline" title={t('bookings.day.start', { name })} lines={[]} />
      )}
    </>
  );
}

function Leaving({ trip, day, end, leaving }) {
  const t = useText();
  const navigation = useNavigation();
  const { by, flight } = end;
  const ride = (
    <Button
      small
      kind="tonal"
      icon="taxi"
      onPress={() =>
        navigation.navigate('Ride', { lat: AIRPORT.lat, lng: AIRPORT.lng, name: localised(AIRPORT, 'name') })
      }
    >
      {t('bookings.day.ride')}
    </Button>
  );
  const beThere = t('bookings.day.beThere', { time: formatClock(day, by) });
  return (
    <EndCard
      trip={trip}
      tone="warning"
      icon="airplane-takeoff"
      title={leaving ? t('bookings.day.leave', { time: formatClock(day, leaving.at) }) : beThere}
      lines={[
        leaving && t('bookings.day.leaveFrom', { name: localised(leaving.from, 'name') }),
        leaving && beThere,
        t('bookings.day.takeOff', {
          flight: formatFlight(flight),
          time: formatTimeOn(day, flight.departs_on, flight.departs_time),
        }),
      ]}
      actions={ride}
    />
  );
}

/** What comes after a day's stops: when to leave for the airport, or the night's hotel. */
export function DayEnd({ trip, day, stops }) {
  const t = useText();
  const navigation = useNavigation();
  const [showing, setShowing] = useState(false);
  const { flights, stays, frame, minutesBetween } = useFrame(trip, day);
  const stay = stayOnNight(stays, day);
  if (frame.end.flight)
    return <Leaving trip={trip} day={day} end={frame.end} leaving={leavingFor(frame, stops, minutesBetween)} />;
  if (frame.away) return null;

  if (!stay)
    return (
      (!stays.length || !flights.some(leavesQatar)) && (
        <LinkRow
          icon="airplane"
          title={t('bookings.day.add')}
          hint={t('bookings.day.addHint')}
          onPress={() => navigation.navigate('Bookings', { tripId: trip.id })}
        />
      )
    );
  const show = (
    <Button small kind="tonal" icon="card-text-outline" onPress={() => setShowing(true)}>
      {t('bookings.driver.title')}
    </Button>
  );
  const title = t('bookings.day.night', { name: localised(stay, 'name') });
  return (
    <>
      <EndCard trip={trip} icon="weather-night" title={title} lines={[]} actions={show} />
      {showing && <DriverCard stay={stay} onClose={() => setShowing(false)} />}
    </>
  );
}
