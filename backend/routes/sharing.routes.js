import { LANGUAGES } from '#rules/common/countries.js';
import { choice, id, record, verbatim } from '#rules/common/fields.js';
import { joinSchema, TRIP_LINKS } from '#rules/plan/sharing.js';
import * as sharing from '../controllers/sharing.controller.js';
import { idParams } from './records.routes.js';

const linkRoutes = ([kind, { path, noun }]) => [
  {
    method: 'post',
    path: `/trips/:id/${path}`,
    summary: `The code of the trip's ${noun}, which stays the same until it is ended`,
    params: idParams,
    repeatable: true,
    handle: sharing.makeLink(kind),
  },
  {
    method: 'delete',
    path: `/trips/:id/${path}`,
    summary: `End the trip's ${noun}`,
    status: 204,
    params: idParams,
    handle: sharing.endLink(kind),
  },
];

const forMembers = [
  ...Object.entries(TRIP_LINKS).flatMap(linkRoutes),
  {
    method: 'post',
    path: '/trips/join',
    summary: "Join a trip with an invitation's code",
    body: joinSchema,
    repeatable: true,
    handle: sharing.join,
  },
  {
    method: 'get',
    path: '/trips/:id/sharing',
    summary: "The caller's links to a trip, and who changed what in it",
    params: idParams,
    handle: sharing.about,
  },
  {
    method: 'delete',
    path: '/trips/:id/members/:userId',
    summary: 'Leave a trip; or, as its owner, remove a member and end the invitation',
    status: 204,
    params: idParams.shape({ userId: id().required() }),
    handle: sharing.removeMember,
  },
  {
    method: 'delete',
    path: '/trips/:id/members',
    summary: 'Remove every member, and end every link',
    status: 204,
    params: idParams,
    handle: sharing.stop,
  },
];

const byCode = {
  method: 'get',
  access: 'guest',
  params: record({ code: verbatim(100).required() }),
  query: record({ language: choice(LANGUAGES) }),
};

export default [
  ...forMembers.map((route) => ({ ...route, access: 'visitor' })),
  { ...byCode, path: '/shared/:code', summary: "A trip's read-only page", produces: 'text/html', handle: sharing.page },
  {
    ...byCode,
    path: '/shared/:code/trip.ics',
    summary: 'A trip as a calendar to subscribe to',
    produces: 'text/calendar',
    handle: sharing.calendar,
  },
];
