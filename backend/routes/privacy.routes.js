import { GRACE_DAYS } from '#rules/account/deletion.js';
import * as privacy from '../controllers/privacy.controller.js';

export default [
  {
    method: 'get',
    path: '/me/export',
    access: 'visitor',
    summary: "All of one's own data, permit PDFs included",
    handle: privacy.exportData,
  },
  {
    method: 'post',
    path: '/me/deletion',
    access: 'visitor',
    summary: `Ask for the account and all its data to be deleted after ${GRACE_DAYS} days`,
    handle: privacy.askForDeletion,
  },
  {
    method: 'delete',
    path: '/me/deletion',
    access: 'visitor',
    summary: 'Cancel a deletion request',
    handle: privacy.keepAccount,
  },
];
