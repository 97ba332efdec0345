// The trip that an approved application describes.
import { addMonths } from '../common/dates.js';
import { fullName } from './answers.js';
import { travellersWith } from './travellers.js';

const CHILD_UNDER_YEARS = 13;
const NAME_LENGTH = 200;

/** The fields of a trip for those who have a permit. */
export const tripOfPermit = (application) => ({
  start_date: application.arrival_date,
  end_date: application.departure_date,
  travellers: travellersWith(application, 'approved').map((one) => ({
    name: fullName(one).slice(0, NAME_LENGTH),
    child: addMonths(one.date_of_birth, CHILD_UNDER_YEARS * 12) > application.arrival_date,
  })),
});

/** The fields of its stay: at the hotel among `places` that the address names, or else at the address as written. */
export function stayOfPermit({ stay_address: address, arrival_date: arrival, departure_date: departure }, places) {
  const hotel = places.find((place) => place.section === 'stay' && [place.name_en, place.name_ar].includes(address));
  const where = hotel
    ? {
        place_id: hotel.id,
        name: hotel.name_en,
        name_ar: hotel.name_ar,
        lat: hotel.lat,
        lng: hotel.lng,
        phone: hotel.phone,
      }
    : { name: address.split('\n')[0].slice(0, NAME_LENGTH), address };
  return { ...where, check_in: arrival, check_out: departure };
}
