import fs from 'node:fs';
import path from 'node:path';

export const SPECIMEN_HOLDER = {
  given_names: 'ANNA MARIA',
  surname: 'SPECIMEN',
  date_of_birth: '1974-08-12',
  nationality: 'SE',
  passport_number: 'L898902C3',
  passport_expiry: '2036-04-15',
};

/** That holder's page from page.js, as a multipart file, for tests that must run with no font installed. */
export const specimenPage = () => ({
  name: 'passport.jpg',
  bytes: fs.readFileSync(path.resolve('testing/passports/specimen.jpg')),
});
