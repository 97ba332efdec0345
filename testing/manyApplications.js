import { query } from '#backend/database/queries.js';

const GIVEN = ['Anna', 'Mohammed', 'Wei', 'Priya', 'José', 'فاطمة', 'John', 'Olga', 'Kwame', 'Yuki', 'Ali'];
const SURNAMES = ['Khan', 'Smith', 'Nguyễn', 'García', 'العلي', 'Chen', 'Singh', 'Okafor', 'Müller', 'Silva'];
const STATES = ['submitted', 'under_review', 'rejected', 'withdrawn', 'approved', 'approved', 'approved'];

/** The passport number of the nth application. */
export const nthPassport = (n) => `P${String((n * 7919) % 10_000_000).padStart(7, '0')}`;

/** Submitted applications `from` to `to`, each with its own owner, in the database that this process has open. */
export const addApplications = (from, to) =>
  query(
    `WITH numbered AS MATERIALIZED (SELECT n, gen_random_uuid() AS id FROM generate_series($1::int, $2::int) AS n),
     owners AS (INSERT INTO users (id, email) SELECT id, 'applicant' || n || '@example.test' FROM numbered)
     INSERT INTO permit_applications (id, user_id, state, given_names, surname, date_of_birth, nationality,
       passport_number, passport_expiry, arrival_date, departure_date, stay_address, reference, submitted_at)
     SELECT id, id, ($3::text[])[n % 7 + 1], ($4::text[])[n % 11 + 1], ($5::text[])[n % 10 + 1], '1980-01-01', 'SE',
       'P' || lpad((n::bigint * 7919 % 10000000)::text, 7, '0'), current_date + 900, current_date + n % 90,
       current_date + 100, 'Doha', 'TEST-' || n, now() - n / 3 * interval '61.000007 seconds'
     FROM numbered`,
    [from, to, STATES, GIVEN, SURNAMES],
  );
