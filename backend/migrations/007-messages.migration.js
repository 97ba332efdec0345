export const sql = `
  CREATE TABLE queued_mail (
    id bigserial PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    recipient text NOT NULL,
    subject text NOT NULL,
    text text NOT NULL,
    attempts integer NOT NULL DEFAULT 0,
    queued_at timestamptz NOT NULL DEFAULT now(),
    due_at timestamptz NOT NULL DEFAULT now()
  );
  CREATE INDEX ON queued_mail (due_at);
  CREATE INDEX ON queued_mail (recipient, id);
  CREATE INDEX ON queued_mail (user_id);

  -- A token belongs to a person only through a session, so whatever ends the session unbinds it.
  CREATE TABLE push_tokens (
    token text PRIMARY KEY,
    language text NOT NULL,
    session_id uuid REFERENCES sessions ON DELETE SET NULL,
    registered_at timestamptz NOT NULL DEFAULT now()
  );
  CREATE INDEX ON push_tokens (session_id);

  CREATE TABLE push_messages (
    id bigserial PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    update_id uuid REFERENCES official_updates ON DELETE CASCADE,
    wording jsonb NOT NULL,
    data jsonb NOT NULL
  );
  CREATE INDEX ON push_messages (user_id);

  -- Without a ticket a row waits to be sent; with one it waits for its receipt. token is no foreign key, since
  -- the removal of a dead token must not fail a transaction that is queueing for it.
  CREATE TABLE push_deliveries (
    id bigserial PRIMARY KEY,
    message_id bigint NOT NULL REFERENCES push_messages ON DELETE CASCADE,
    token text NOT NULL,
    to_everyone boolean NOT NULL,
    attempts integer NOT NULL DEFAULT 0,
    due_at timestamptz NOT NULL DEFAULT now(),
    ticket_id text,
    sent_at timestamptz
  );
  CREATE INDEX ON push_deliveries (message_id);
  CREATE INDEX ON push_deliveries (to_everyone, id) WHERE ticket_id IS NULL;
  CREATE INDEX ON push_deliveries (due_at) WHERE ticket_id IS NOT NULL;

  -- One row: when any process may next call the push service.
  CREATE TABLE push_turn (
    id boolean PRIMARY KEY DEFAULT true CHECK (id),
    free_at timestamptz NOT NULL,
    failures integer NOT NULL DEFAULT 0
  );

  CREATE TABLE announced_updates (id uuid PRIMARY KEY);
`;
