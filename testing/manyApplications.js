import { randomUUID } from 'node:crypto';
import { inTransaction, query } from '#backend/database/queries.js';
import { openVault } from '#backend/database/vault.js';
import { newRow } from '#backend/models/sealedAnswers.js';
import { inDays } from './samples.js';

const GIVEN = ['Anna', 'Mohammed', 'Wei', 'Priya', 'José', 'فاطمة', 'John', 'Olga', 'Kwame', 'Yuki', 'Ali'];
const SURNAMES = ['Khan', 'Smith', 'Nguyễn', 'García', 'العلي', 'Chen', 'Singh', 'Okafor', 'Müller', 'Silva'];
const STATES = ['submitted', 'under_review', 'rejected', 'withdrawn', 'approved', 'approved', 'approved'];

/** The passport number of the nth application. */
export const nthPassport = (n) => `P${String((n * 7919) % 10_000_000).padStart(7, '0')}`;
export const nthEmail = (n) => `applicant${n}@example.test`;

/** A name that only the nth applicant has. */
export const nthMiddleName = (n) =>
  [...nthPassport(n).slice(1)]
    .map((digit) => 'abekilmoru'[digit])
    .reverse()
    .join('');

export function nthApplication(n) {
  const id = randomUUID();
  return {
    id,
    user_id: id,
    state: STATES[n % 7],
    given_names: `${GIVEN[n % 11]} ${nthMiddleName(n)}`,
    surname: SURNAMES[n % 10],
    date_of_birth: '1980-01-01',
    nationality: 'SE',
    passport_number: nthPassport(n),
    passport_expiry: inDays(900),
    arrival_date: inDays(n % 90),
    departure_date: inDays(100),
    stay_address: 'Doha',
    reference: `TEST-${n}`,
    // Three share each time, which has microseconds.
    submitted_at: new Date(Date.UTC(2026, 11) - Math.floor(n / 3) * 61_000).toISOString().replace('Z', '007Z'),
  };
}

/** Submitted applications `from` to `to`, each with its own owner, in the database that this process has open. */
export const addApplications = (from, to) =>
  inTransaction(async () => {
    const vault = await openVault();
    const numbers = Array.from({ length: to - from + 1 }, (_, at) => from + at);
    const rows = numbers.map((n) => newRow(vault, { ...nthApplication(n), companions: [] }));
    const columns = Object.keys(rows[0]);
    await query('INSERT INTO users (id, email) SELECT * FROM unnest($1::uuid[], $2::text[])', [
      rows.map(({ id }) => id),
      numbers.map(nthEmail),
    ]);
    await query(
      `INSERT INTO permit_applications (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::permit_applications, $1)`,
      [JSON.stringify(rows)],
    );
  });
