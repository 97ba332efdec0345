// A made-up family's bookings for 18 to 22 February 2027, in the forms that airlines and hotel sites send.

/** QR16 from London to Doha on the year's 48th day, 17 February. */
export const BOARDING_PASS = 'M1ERIKSSON/ANNA       EX7K2PQ LHRDOHQR 0016 048Y032A0025 100';

export const calendarOf = (...events) =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
    '',
  ].join('\r\n');

export const CALENDAR = calendarOf(
  [
    'SUMMARY:Flight to Doha (QR 16)',
    'LOCATION:London LHR',
    'DESCRIPTION:Confirmation number: X7K2PQ',
    'DTSTART:20270217T165000Z',
    'DTEND:20270217T233000Z',
  ],
  [
    'SUMMARY:QR 905 Doha (DOH) - Sydney (SYD)',
    'DTSTART;TZID=Asia/Qatar:20270222T201500',
    'DTEND;TZID=Australia/Sydney:20270223T182500',
  ],
  [
    'SUMMARY:Stay at Corniche Hotel',
    'LOCATION:Al Corniche Street\\, Doha',
    'GEO:25.32;51.53',
    'DESCRIPTION:Booking number: 4821.337.901',
    'DTSTART;VALUE=DATE:20270217',
    'DTEND;VALUE=DATE:20270222',
  ],
  ['SUMMARY:Dhow cruise', 'DTSTART:20270219T160000Z', 'DURATION:PT1H30M'],
  ['SUMMARY:Dentist', 'DTSTART:20270401T090000Z'],
);
