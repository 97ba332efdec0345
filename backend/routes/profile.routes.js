import { profileSchema } from '#rules/account/schemas.js';
import { version } from '#rules/common/fields.js';
import * as account from '../controllers/account.controller.js';

export default [
  { method: 'get', path: '/me', access: 'visitor', summary: 'The signed-in user', handle: account.show },
  {
    method: 'put',
    path: '/me',
    access: 'visitor',
    summary: 'Change name, nationality or language',
    body: profileSchema.shape({ version: version() }),
    handle: account.update,
  },
];
