import { PASSPORT_PHOTO } from '#rules/permit/passportLines.js';
import * as passport from '../controllers/passport.controller.js';

export default [
  {
    method: 'post',
    path: '/permit/read-passport',
    access: 'visitor',
    summary:
      "Read a traveller's details from a JPEG, PNG or WebP picture of a passport's photo page. Nothing is stored",
    upload: { field: 'photo', megabytes: PASSPORT_PHOTO.megabytes },
    // Otherwise the answer would be stored under an Idempotency-Key.
    repeatable: true,
    handle: passport.read,
  },
];
