export const sql = `
  CREATE TABLE places (
    id uuid PRIMARY KEY,
    section text NOT NULL,
    subcategory text NOT NULL,
    name_en text NOT NULL,
    name_ar text,
    description text,
    description_ar text,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    approximate boolean NOT NULL DEFAULT false,
    phone text,
    url text,
    booking_url text,
    open_24_7 boolean NOT NULL DEFAULT false,
    hours jsonb,
    special_hours jsonb NOT NULL DEFAULT '[]',
    photos text[] NOT NULL DEFAULT '{}',
    emergency_care text,
    well_known boolean NOT NULL DEFAULT false,
    active boolean NOT NULL DEFAULT true,
    source text,
    checked_on date
  );
  CALL sync_table('places', 'places', 'public');

  -- Places name these by address. A JPEG does not compress, so it is stored as it is.
  CREATE TABLE photos (id uuid PRIMARY KEY, bytes bytea NOT NULL, created_at timestamptz NOT NULL DEFAULT now());
  ALTER TABLE photos ALTER bytes SET STORAGE EXTERNAL;

  CREATE TABLE emergency_services (
    id uuid PRIMARY KEY,
    kind text NOT NULL UNIQUE,
    number text NOT NULL CHECK (number <> ''),
    station_place_ids uuid[] NOT NULL DEFAULT '{}',
    source text,
    checked_on date
  );
  CALL sync_table('emergency_services', 'emergency', 'public');

  CREATE TABLE ride_providers (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    name_ar text,
    deep_link_template text,
    store_url text NOT NULL,
    store_url_ios text,
    store_url_android text,
    "order" integer NOT NULL DEFAULT 0,
    source text,
    checked_on date
  );
  CALL sync_table('ride_providers', 'rides', 'public');

  CREATE TABLE sim_offers (
    id uuid PRIMARY KEY,
    operator text NOT NULL,
    name text,
    kind text NOT NULL,
    data_gb double precision,
    validity_days integer NOT NULL,
    price_qar numeric(10, 2) NOT NULL,
    sim_fee_qar numeric(10, 2) NOT NULL DEFAULT 0,
    local_minutes integer,
    international_minutes integer,
    abroad_only boolean NOT NULL DEFAULT false,
    where_to_buy text,
    where_to_buy_ar text,
    url text,
    place_ids uuid[] NOT NULL DEFAULT '{}',
    active boolean NOT NULL DEFAULT true,
    source text,
    checked_on date
  );
  CALL sync_table('sim_offers', 'sim-offers', 'public');

  -- released turns true once published_at has come. Until then the row is not synced.
  CREATE TABLE official_updates (
    id uuid PRIMARY KEY,
    title_en text NOT NULL,
    title_ar text,
    body text NOT NULL,
    body_ar text,
    published_at timestamptz NOT NULL DEFAULT now(),
    pinned boolean NOT NULL DEFAULT false,
    released boolean NOT NULL DEFAULT false,
    source text
  );
  CALL sync_table('official_updates', 'updates', 'public');

  CREATE TABLE embassies (
    id uuid PRIMARY KEY,
    country text NOT NULL UNIQUE,
    address text,
    lat double precision,
    lng double precision,
    approximate boolean NOT NULL DEFAULT false,
    phone text,
    emergency_phone text,
    email text,
    url text,
    hours text,
    source text,
    checked_on date
  );
  CALL sync_table('embassies', 'embassies', 'public');

  CREATE TABLE notes (
    id uuid PRIMARY KEY,
    key text NOT NULL UNIQUE,
    text_en text NOT NULL,
    text_ar text,
    url text,
    phone text,
    source text,
    checked_on date
  );
  CALL sync_table('notes', 'notes', 'public');
`;
