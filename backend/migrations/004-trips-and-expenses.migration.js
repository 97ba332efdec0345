export const sql = `
  CREATE TABLE trips (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    start_date date NOT NULL,
    end_date date NOT NULL
  );
  CALL sync_table('trips', 'trips', 'own');

  -- place_id is no foreign key: an item outlives its place.
  CREATE TABLE plan_items (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
    day date NOT NULL,
    position integer NOT NULL,
    place_id uuid,
    place_name_en text,
    place_name_ar text,
    note text,
    time text,
    stay_minutes integer
  );
  CREATE INDEX ON plan_items (trip_id, day);
  CALL sync_table('plan_items', 'plan-items', 'own');

  CREATE TABLE expenses (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    amount numeric NOT NULL CHECK (amount > 0),
    currency text NOT NULL,
    rate_to_qar numeric NOT NULL CHECK (rate_to_qar > 0),
    category text NOT NULL,
    spent_on date NOT NULL,
    note text,
    sim_offer_id uuid,
    created_at timestamptz NOT NULL DEFAULT now()
  );
  CALL sync_table('expenses', 'expenses', 'own');
`;
