export const sql = `
  ALTER TABLE trips ADD name text, ADD travellers jsonb;
  ALTER TABLE plan_items ALTER day DROP NOT NULL, ADD lat double precision, ADD lng double precision,
    ADD fixed boolean, ADD done boolean, ADD travel_mode text;

  CREATE TABLE flights (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
    number text,
    from_airport text,
    to_airport text,
    departs_on date,
    departs_time text,
    arrives_on date,
    arrives_time text,
    seat text,
    booking_reference text
  );
  CREATE INDEX ON flights (trip_id);
  CALL sync_table('flights', 'flights', 'own');

  -- place_id is no foreign key: a stay outlives its place.
  CREATE TABLE stays (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
    place_id uuid,
    name text NOT NULL,
    name_ar text,
    lat double precision,
    lng double precision,
    check_in date NOT NULL,
    check_out date NOT NULL,
    address text,
    zone text,
    street text,
    building text,
    phone text,
    booking_reference text,
    note text
  );
  CREATE INDEX ON stays (trip_id);
  CALL sync_table('stays', 'stays', 'own');
`;
