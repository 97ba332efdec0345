// Codes that are on their way at the upgrade stay usable, by a caller that names no device.
export const sql = `
  ALTER TABLE users ADD second_factor bytea;

  ALTER TABLE sessions ADD created_at timestamptz, ADD device_name text, ADD device_hash text,
    ADD code_used_at timestamptz, ADD pending_factor bytea;
  ALTER TABLE sessions ALTER created_at SET DEFAULT now();

  CREATE TABLE known_devices (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_hash text NOT NULL,
    signed_in_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, device_hash)
  );

  ALTER TABLE sign_in_codes DROP CONSTRAINT sign_in_codes_pkey,
    ADD device_hash text NOT NULL DEFAULT '', ADD long_code_hash text, ADD PRIMARY KEY (email, device_hash);

  ALTER TABLE idempotency_keys ADD created_at timestamptz NOT NULL DEFAULT now();
`;
