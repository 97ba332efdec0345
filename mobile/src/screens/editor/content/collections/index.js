import { embassies, emergency, entryRules, helpGuides, holidays, notes, rides } from './plain';
import { places } from './places';
import { simOffers } from './simOffers';
import { updates } from './updates';

/**
 * How each collection of content is shown. What its fields are, and so which controls they get, comes from its schema.
 *
 *   nameOf    (record) => its name
 *   columns   after the name: {field, value(record), flex}. With no `value`, the field as it is
 *   groups    the form's cards, each a list of rows of field names. A field of the schema that is in none comes last
 *   inputs    for some fields, (values) => more props for the control; `hidden` leaves it out, and saves it blank
 *   settle    (values) => what is saved, where one field follows from another
 *   ask       (values) => a question for `confirm` before they are saved, or nothing
 *   actions   (record) => more of a row's buttons: {icon, label, question, changes}
 *   copies    a record can be copied;  dated: marked as checked today from the list;  fixed: not added or deleted
 */
export const CONTENT_VIEWS = {
  places,
  'sim-offers': simOffers,
  updates,
  embassies,
  'entry-rules': entryRules,
  rides,
  emergency,
  notes,
  holidays,
  'help-guides': helpGuides,
};
