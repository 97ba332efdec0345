export const sql = `
  CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    display_name text,
    nationality text,
    language text NOT NULL DEFAULT 'en',
    role text NOT NULL DEFAULT 'visitor' CHECK (role IN ('visitor', 'editor')),
    password_hash text,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    deletion_requested_at timestamptz
  );
  CREATE INDEX ON users (role) WHERE role = 'editor';
  CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

  CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (user_id);

  CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash text NOT NULL,
    tries integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE purged_accounts (id_hash text PRIMARY KEY);

  CREATE TABLE rate_limits (key varchar(255) PRIMARY KEY, points integer NOT NULL DEFAULT 0, expire bigint);

  CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key text NOT NULL,
    answer json,
    PRIMARY KEY (user_id, key)
  );

  CREATE TABLE job_runs (name text PRIMARY KEY, started_at timestamptz NOT NULL);
  CREATE TABLE seeded (name text PRIMARY KEY);
`;
