/*
 * Each kind of record that a visitor writes, parents before their children. The server's models and routes, the fake
 * API, the app's queue, export and the Unsent changes screen are all made from these.
 *
 *   noun, path   what the API reference calls one, and where it is written
 *   schema       a function, so that a launch builds no schema
 *   scope        who holds a copy: 'own' is the person who wrote it, and 'trip' is every member of the trip that it is or
 *                is in. Such a record's `user_id` is the trip's owner, and it has `added_by` and `changed_by`
 *   ownerDeletes true where no other member may delete one
 *   stamps       times that the table fills
 *   parent       {collection, field}: it needs that record, and is deleted with it
 *   siblings     the fields that two records share where one bears on the other
 *   defaults     (values, siblings) => more values for a new record
 *   file         true where each record is made with a file (see files.js), which is read at `<path>/:id/file`. Its
 *                fields travel as multipart, so they are all text
 *   edits        {schema, merge}: what an update may carry beside its fields, and `merge(existing, body, now)`, the
 *                values to store
 *   conflict     (existing, siblings, parent) => {code, message} where a write is forbidden; a new record has no `existing`
 *   together     groups of fields that mean something only as a whole, so an edit of one sends all
 *   hidesRefused true where screens could not draw the values of a refused edit, which otherwise stay in view
 *   commands     other queued writes, by kind. `request(change)` gives [method, path, body], and `effect(records, body)`
 *                the changed fields by id. One with a `route` is served from here: its `id` is a parent's, and it
 *                acts on the siblings that `among(change)` describes
 *   recover      (held, onServer) => for a record that a restored server lacks or holds an older copy of: 'send' it
 *                again (the default), 'keep' it on the device alone, 'drop' it, or the kind of a command to send
 *   namedBy, editedIn   the fields that tell a person which record it is, and the screen that repairs it
 */
import { date } from '../common/fields.js';
import { mergeEdit } from '../permit/merge.js';
import { documentSchema, draftEditSchema, draftSchema } from '../permit/schemas.js';
import { isOpen } from '../permit/states.js';
import { flightSchema, staySchema, ticketSchema } from '../plan/bookings.js';
import { nextPosition, reorder } from '../plan/order.js';
import { dayOrderSchema, planItemSchema, tripSchema } from '../plan/schemas.js';
import { expenseSchema } from '../spending/schemas.js';

const NOT_A_DRAFT = { code: 'not_a_draft', message: 'Only a draft can be changed or deleted.' };
const ALREADY_OPEN = { code: 'open_application_exists', message: 'There is already an open application.' };
const HANDED_IN = { code: 'handed_in', message: 'A document that editors have been given cannot be changed.' };
export const OWNER_ONLY = { code: 'owner_only', message: "Only the trip's owner can do this." };
const CLOSED = { code: 'state_forbids', message: 'Only an open application takes documents.' };

export const RECORD_TYPES = {
  permits: {
    noun: 'a permit draft',
    path: '/permit/drafts',
    schema: () => draftSchema,
    scope: 'own',
    stamps: ['created_at'],
    siblings: [],
    defaults: ({ companions = [] }) => ({ state: 'draft', companions }),
    edits: { schema: () => draftEditSchema, merge: (...edit) => mergeEdit(...edit) },
    conflict: (existing, siblings) =>
      existing
        ? existing.state !== 'draft' && NOT_A_DRAFT
        : siblings.some(({ state }) => isOpen(state)) && ALREADY_OPEN,
    commands: {
      withdraw: {
        request: ({ id }) => ['POST', '/permit/withdraw', { id }],
        effect: (applications) => applications.map(({ id }) => ({ id, state: 'withdrawn' })),
      },
    },
    recover(held, onServer) {
      if (onServer && held.state === 'withdrawn') return 'withdraw';
      // Only an editor can record a decision.
      if (!isOpen(held.state)) return 'keep';
      return !onServer || onServer.state === 'draft' ? 'send' : 'drop';
    },
    namedBy: ['given_names', 'surname'],
    editedIn: 'Permit',
  },

  'permit-documents': {
    noun: "an application's document",
    path: '/permit/documents',
    schema: () => documentSchema,
    scope: 'own',
    stamps: ['created_at'],
    parent: { collection: 'permits', field: 'application_id' },
    file: true,
    conflict: (existing, _, application) =>
      existing ? application.document_ids.includes(existing.id) && HANDED_IN : !isOpen(application.state) && CLOSED,
    namedBy: [],
    editedIn: 'Permit',
  },

  trips: {
    noun: 'a trip',
    path: '/trips',
    schema: () => tripSchema,
    scope: 'trip',
    ownerDeletes: true,
    hidesRefused: true,
    // Sent by a member, it would become theirs. The owner's device brings it back.
    recover: (held, onServer) => (held.role === 'member' && !onServer ? 'drop' : 'send'),
    namedBy: ['name', 'start_date', 'end_date'],
    editedIn: 'TripForm',
  },

  'plan-items': {
    noun: 'a plan item',
    path: '/plan-items',
    schema: () => planItemSchema,
    scope: 'trip',
    parent: { collection: 'trips', field: 'trip_id' },
    siblings: ['trip_id', 'day'],
    defaults: ({ position }, siblings) => ({ position: position ?? nextPosition(siblings) }),
    together: [['place_id', 'place_name_en', 'place_name_ar', 'lat', 'lng']],
    commands: {
      order: {
        request: ({ id, day, body }) => ['PUT', `/trips/${id}/days/${day}/order`, body],
        among: ({ id, day }) => ({ trip_id: id, day }),
        effect: (items, { ids }) => reorder(items, ids),
        route: () => ({
          method: 'put',
          path: '/trips/:id/days/:day/order',
          summary: "Put a day's items in this order",
          params: { day: date().required() },
          body: dayOrderSchema,
        }),
      },
    },
    namedBy: ['place_name', 'note', 'day'],
    editedIn: 'PlanItemForm',
  },

  flights: {
    noun: 'a flight',
    path: '/flights',
    schema: () => flightSchema,
    scope: 'trip',
    parent: { collection: 'trips', field: 'trip_id' },
    together: [
      ['departs_on', 'departs_time'],
      ['arrives_on', 'arrives_time'],
    ],
    namedBy: ['number', 'from_airport', 'to_airport'],
    editedIn: 'FlightForm',
  },

  stays: {
    noun: 'a stay',
    path: '/stays',
    schema: () => staySchema,
    scope: 'trip',
    parent: { collection: 'trips', field: 'trip_id' },
    together: [
      ['place_id', 'name', 'name_ar', 'lat', 'lng'],
      ['check_in', 'check_out'],
    ],
    namedBy: ['name', 'check_in'],
    editedIn: 'StayForm',
  },

  tickets: {
    noun: 'a ticket',
    path: '/tickets',
    schema: () => ticketSchema,
    scope: 'trip',
    stamps: ['created_at'],
    parent: { collection: 'trips', field: 'trip_id' },
    file: true,
    namedBy: ['name'],
    editedIn: 'Plan',
  },

  expenses: {
    noun: 'an expense',
    path: '/expenses',
    schema: () => expenseSchema,
    scope: 'own',
    stamps: ['created_at'],
    together: [['amount', 'currency', 'rate_to_qar']],
    namedBy: ['note', 'amount', 'currency', 'spent_on'],
    editedIn: 'ExpenseForm',
  },
};

export const OWN_COLLECTIONS = Object.keys(RECORD_TYPES);
export const TRIP_COLLECTIONS = OWN_COLLECTIONS.filter((name) => RECORD_TYPES[name].scope === 'trip');

/** The field that names the trip, for one of `TRIP_COLLECTIONS`. */
export const tripFieldOf = (collection) => RECORD_TYPES[collection].parent?.field ?? 'id';

/** A line of a shared trip's history. Of the record it keeps only what names it, and of an edit only which `fields`. */
export function describeChange(collection, kind, record, fields = []) {
  const naming = RECORD_TYPES[collection].namedBy.flatMap((field) => [field, `${field}_en`, `${field}_ar`]);
  const names = Object.fromEntries(naming.filter((field) => record[field]).map((field) => [field, record[field]]));
  return { collection, kind, names, fields };
}
