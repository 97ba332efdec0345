// A route that takes or gives a secret is `repeatable`: a kept answer would store it, and limits run outside transactions.
import { authenticatorCodeSchema, enrolmentSchema, newPasswordSchema } from '#rules/account/schemas.js';
import { id, record } from '#rules/common/fields.js';
import * as auth from '../controllers/auth.controller.js';

export default [
  {
    method: 'put',
    path: '/me/password',
    access: 'visitor',
    summary: 'Set a password, given the present one or a fresh code, and sign other devices out',
    status: 204,
    repeatable: true,
    body: newPasswordSchema,
    handle: auth.changePassword,
  },
  { method: 'get', path: '/me/sessions', access: 'visitor', summary: 'Signed-in devices', handle: auth.showDevices },
  {
    method: 'delete',
    path: '/me/sessions/:id',
    access: 'visitor',
    summary: 'Sign one device out',
    status: 204,
    params: record({ id: id().required() }),
    handle: auth.signDeviceOut,
  },
  {
    method: 'post',
    path: '/me/second-factor',
    access: 'visitor',
    summary: "A secret for an editor's authenticator app, given the password or a fresh code",
    repeatable: true,
    body: enrolmentSchema,
    handle: auth.offerSecondFactor,
  },
  {
    method: 'put',
    path: '/me/second-factor',
    access: 'visitor',
    summary: 'Confirm that secret with a code from the app, and get recovery codes',
    repeatable: true,
    body: authenticatorCodeSchema,
    handle: auth.confirmSecondFactor,
  },
];
