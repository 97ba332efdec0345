import { longCode, profileSchema } from '../account/schemas.js';
import { record } from '../common/fields.js';

/** The owner included. */
export const MAX_MEMBERS = 20;

/**
 * The links of a trip, each made and ended at `/trips/:id/<path>`. A link is its maker's, and ends when they leave.
 * A member may only follow the trip in their own calendar.
 */
export const TRIP_LINKS = {
  invite: { path: 'invites', noun: 'invitation', ownerOnly: true },
  page: { path: 'page', noun: 'read-only page', ownerOnly: true },
  calendar: { path: 'calendar', noun: 'calendar address' },
};

export const joinSchema = record({ code: longCode('bad_invite').required() });

/** The app asks for a name before a trip is shared, since members never see each other's email. */
export const sharedNameSchema = record({ display_name: profileSchema.fields.display_name.required() });
