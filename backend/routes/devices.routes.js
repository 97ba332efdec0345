import { pushTokenSchema } from '#rules/account/schemas.js';
import * as account from '../controllers/account.controller.js';

const registration = {
  method: 'post',
  status: 204,
  repeatable: true,
  body: pushTokenSchema,
  handle: account.addDevice,
};

export default [
  { ...registration, path: '/push-token', access: 'guest', summary: "Register a guest's device for official updates" },
  {
    ...registration,
    path: '/me/push-token',
    access: 'visitor',
    summary: 'Register a device for official updates and, until sign-out, for permit news',
  },
];
