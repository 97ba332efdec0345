// A digest, since a path can hold the id of a record that is later erased. Earlier keys have none, and match any route.
export const sql = 'ALTER TABLE idempotency_keys ADD route uuid';
