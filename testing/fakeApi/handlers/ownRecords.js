import { id } from '#rules/common/fields.js';
import { OWN_PATHS } from '#rules/sync/sections.js';
import { drop, ownRow, put, requireVersion, rowOf, valid } from '../state.js';

/** POST, PUT and DELETE for a section of a visitor's records, with the hooks of the server's `ownRecords`. */
export function ownRecordHandlers({ section, schema, prepare, beforeRemove }) {
  const path = OWN_PATHS[section];
  const blanks = Object.fromEntries(Object.keys(schema.fields).map((field) => [field, null]));
  const wasDeleted = (state, user, recordId) => state.deletions[section]?.[recordId]?.row.user_id === user.id;
  return {
    [`visitor POST ${path}`]({ state, user, body }) {
      const values = valid(schema.shape({ id: id().required() }), body);
      if (rowOf(state, section, values.id)) return ownRow(state, section, user, values.id);
      if (wasDeleted(state, user, values.id)) return { id: values.id, deleted: true };
      return put(state, section, { ...blanks, ...values, ...prepare?.(values, { state, user }), user_id: user.id });
    },
    [`visitor PUT ${path}/:id`]({ state, user, params, body }) {
      const changes = valid(schema.partial(), body);
      const existing = ownRow(state, section, user, params.id);
      requireVersion(existing, body.version);
      const values = valid(schema, { ...existing, ...changes });
      return put(state, section, { ...values, ...prepare?.(values, { state, user, existing }), id: params.id });
    },
    [`visitor DELETE ${path}/:id`]({ state, user, params, query }) {
      if (wasDeleted(state, user, params.id)) return;
      const row = ownRow(state, section, user, params.id);
      requireVersion(row, Number(query.version));
      beforeRemove?.(row, { state });
      drop(state, section, row.id);
    },
  };
}
