// One chunk, and the only importer of the zone data and the calendar libraries, so that a launch downloads none of them.
export { planAsCalendar } from '@visitor-companion/rules/plan/asCalendar.js';
export { BookingImport } from './BookingImport';
export { Bookings } from './Bookings';
export { FlightForm } from './FlightForm';
export { StayForm } from './StayForm';
export { Stopover } from './Stopover';
