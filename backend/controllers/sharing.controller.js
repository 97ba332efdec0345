import * as members from '../services/trips/members.js';
import { publishedCalendar, publishedPage } from '../services/trips/published.js';

export const makeLink =
  (kind) =>
  ({ user, params }) =>
    members.makeLink(user.id, params.id, kind);
export const endLink =
  (kind) =>
  ({ user, params }) =>
    members.endLink(user.id, params.id, kind);

export const join = ({ user, body }) => members.joinTrip(user.id, body.code);
export const about = ({ user, params }) => members.sharingOf(user.id, params.id);
export const removeMember = ({ user, params }) => members.removeMember(user.id, params.id, params.userId);
export const stop = ({ user, params }) => members.stopSharing(user.id, params.id);

export async function page({ params, query }, response) {
  const { found, html } = await publishedPage(params.code, query.language);
  response.set('Content-Security-Policy', "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'");
  response.status(found ? 200 : 404).send(html);
}

export async function calendar({ params, query }, response) {
  const file = await publishedCalendar(params.code, query.language);
  response.type('text/calendar').send(file);
}
