import { tidy } from '@visitor-companion/rules/common/text.js';
import { AIRPORT, landsInQatar, leavesQatar } from '@visitor-companion/rules/plan/bookings.js';
import { flightFormSchema, flightMinutes, landingDay, zoneOf } from '@visitor-companion/rules/plan/flightTimes.js';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceInput } from '#components/form/ChoiceField';
import { DateField } from '#components/form/DateField';
import { TextField } from '#components/form/TextField';
import { Notice } from '#components/Notice';
import { SectionHeading } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatDay, formatMinutes } from '#i18n/format';
import { bookingScreen } from './components/BookingForm';
import { SideBySide } from './components/SideBySide';

const CODE = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off', leftToRight: true };
const NO_ENDS = { from_airport: null, to_airport: null, departs_on: null, arrives_on: null };

const WAYS = {
  in: (trip) => ({ ...NO_ENDS, to_airport: AIRPORT.id, arrives_on: trip.start_date }),
  out: (trip) => ({ ...NO_ENDS, from_airport: AIRPORT.id, departs_on: trip.end_date }),
  other: () => NO_ENDS,
};
const wayOf = (flight) => (landsInQatar(flight) ? 'in' : leavesQatar(flight) ? 'out' : 'other');
const asCode = (typed) => tidy(typed ?? '', { letters: 'upper', compact: true });

/** The way in, and after that the way home. */
function firstValues(trip, others) {
  const arrival = others.find(landsInQatar);
  if (!arrival) return WAYS.in(trip);
  return { ...WAYS.out(trip), to_airport: arrival.from_airport, booking_reference: arrival.booking_reference };
}

function Fields({ form, set, trip }) {
  const t = useText();
  const typed = useWatch({ control: form.control });
  const flight = { ...typed, from_airport: asCode(typed.from_airport), to_airport: asCode(typed.to_airport) };
  const minutes = flightMinutes(flight);
  const likely = landingDay(flight);
  const fillLanding = useEffectEvent(() => {
    if (likely && !flight.arrives_on) set({ arrives_on: likely });
  });
  useEffect(() => fillLanding(), [likely]);

  const airport = (name, label) => {
    const isUnknown = flight[name].length === 3 && !zoneOf(flight[name]);
    const hint = t(isUnknown ? 'bookings.flight.unknownAirport' : 'bookings.flight.airportHint');
    return <TextField form={form} name={name} label={t(label)} hint={hint} {...CODE} />;
  };
  const end = (way, name, code) => (
    <>
      <SectionHeading variant="strong">
        {`${t(`bookings.flight.${way}`)} · ${code ? t('bookings.flight.timeAt', { airport: code }) : t('bookings.flight.localTime')}`}
      </SectionHeading>
      <DateField
        form={form}
        name={`${name}_on`}
        label={t(`unsent.fields.${name}_on`)}
        clearable={code !== AIRPORT.id}
      />
      <DateField
        form={form}
        name={`${name}_time`}
        mode="time"
        label={t(`unsent.fields.${name}_time`)}
        clearable={code !== AIRPORT.id}
      />
    </>
  );
  const mend = likely && {
    label: t('bookings.flight.landOn', { day: formatDay(likely) }),
    onPress: () => set({ arrives_on: likely }),
  };

  return (
    <>
      <ChoiceInput
        label={t('bookings.flight.way')}
        options={Object.keys(WAYS).map((value) => ({ value, label: t(`bookings.flight.ways.${value}`) }))}
        value={wayOf(flight)}
        onChange={(way) => trip && way !== wayOf(flight) && set(WAYS[way](trip))}
      />
      <SideBySide>
        {airport('from_airport', 'bookings.flight.from')}
        {airport('to_airport', 'bookings.flight.to')}
      </SideBySide>
      {end('takesOff', 'departs', flight.from_airport)}
      {end('lands', 'arrives', flight.to_airport)}
      {minutes !== undefined && (
        <Notice tone={likely === flight.arrives_on ? 'info' : 'warning'} action={likely !== flight.arrives_on && mend}>
          {minutes > 0 ? t('bookings.flight.lasts', { time: formatMinutes(minutes) }) : t('bookings.flight.landsFirst')}
        </Notice>
      )}
      <SectionHeading variant="strong">{t('bookings.optional')}</SectionHeading>
      <SideBySide>
        <TextField form={form} name="number" label={t('unsent.fields.number')} {...CODE} />
        <TextField form={form} name="seat" label={t('bookings.flight.seat')} {...CODE} />
      </SideBySide>
      <TextField form={form} name="booking_reference" label={t('bookings.reference')} {...CODE} />
    </>
  );
}

export const FlightForm = bookingScreen({ collection: 'flights', schema: flightFormSchema, firstValues, Fields });
