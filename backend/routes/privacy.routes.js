import { GRACE_DAYS } from '#rules/account/deletion.js';
import * as account from '../controllers/account.controller.js';

export default [
  {
    method: 'get',
    path: '/me/export',
    access: 'visitor',
    summary: "All of one's own data, permit PDFs included",
    handle: account.exportData,
  },
  {
    method: 'post',
    path: '/me/deletion',
    access: 'visitor',
    summary: `Ask for the account and all its data to be deleted after ${GRACE_DAYS} days`,
    handle: account.askForDeletion,
  },
  {
    method: 'delete',
    path: '/me/deletion',
    access: 'visitor',
    summary: 'Cancel a deletion request',
    handle: account.keepAccount,
  },
];
