import { createHash } from 'node:crypto';
import { id } from '#rules/common/fields.js';
import { fileFault, fileType } from '#rules/sync/files.js';
import { describeChange, OWNER_ONLY, RECORD_TYPES, tripFieldOf } from '#rules/sync/records.js';
import {
  copiesOf,
  drop,
  noteChange,
  ownRow,
  presented,
  put,
  Refusal,
  requireVersion,
  rowOf,
  rowsOf,
  valid,
} from '../state.js';

const nulls = (fields) => Object.fromEntries(fields.map((field) => [field, null]));

/** Fields outside the schema, which only the server writes. */
const SERVER_FIELDS = {
  permits: {
    ...nulls(['reason_rejected', 'permit_pdf_path', 'permit_pdf_sha256', 'permit_number', 'reference']),
    ...nulls(['submitted_version', 'submitted_at', 'attention']),
    document_ids: [],
    edited_at: {},
    events: [],
  },
};

const rowsLike = (state, collection, fields) =>
  rowsOf(state, collection).filter((row) =>
    Object.entries(fields).every(([field, value]) => (row[field] ?? null) === (value ?? null)),
  );

/** Keeps the file as it came, where the real server draws a picture afresh. */
function keepFile(state, recordId, { bytes } = {}) {
  const fault = fileFault(bytes);
  if (fault) throw new Refusal(422, 'invalid', { file: fault });
  (state.files ??= {})[recordId] = { type: fileType(bytes), bytes: [...bytes] };
  const digest = createHash('sha256').update(Buffer.from(bytes)).digest('hex');
  return { file_type: fileType(bytes), file_size: bytes.length, file_sha256: digest };
}

function dropWithChildren(state, collection, recordId) {
  for (const [child, { parent }] of Object.entries(RECORD_TYPES)) {
    if (parent?.collection !== collection) continue;
    for (const row of rowsLike(state, child, { [parent.field]: recordId })) dropWithChildren(state, child, row.id);
  }
  drop(state, collection, recordId);
}

function handlersOf([collection, type]) {
  const { path, parent, stamps = [], commands = {} } = type;
  const schema = type.schema();
  const wasDeleted = (state, user, recordId) =>
    state.deletions[collection]?.[recordId]?.row.user_id === user.id ||
    copiesOf(state, collection, user.id)[recordId]?.gone;
  const isShared = type.scope === 'trip';
  const note = ({ state, user }, kind, row, fields) =>
    isShared && noteChange(state, row[tripFieldOf(collection)], user, describeChange(collection, kind, row, fields));
  const requireParent = (state, user, values) => parent && ownRow(state, parent.collection, user, values[parent.field]);

  function refuseConflict(existing, siblings, parentRow) {
    const found = type.conflict?.(existing, siblings, parentRow);
    if (found) throw new Refusal(409, found.code);
  }

  const current = ({ state, user }, recordId) =>
    wasDeleted(state, user, recordId)
      ? { id: recordId, deleted: true }
      : presented(state, collection, user, ownRow(state, collection, user, recordId));
  const answeredAfresh = (handle) => Object.assign(handle, { answerAgain: current });

  function commandHandler([kind, { route, among, effect }]) {
    const { method, path: commandPath, body: bodySchema } = route();
    function handle({ state, user, params, body }) {
      const values = valid(bodySchema, body);
      ownRow(state, parent.collection, user, params.id);
      const changed = effect(rowsLike(state, collection, among(params)), values);
      for (const fields of changed) put(state, collection, fields);
      if (changed.length) note({ state, user }, kind, among(params));
    }
    return [`visitor ${method.toUpperCase()} ${commandPath}`, handle];
  }

  return Object.entries({
    [`visitor POST ${path}`]: answeredAfresh(({ state, user, body, form }) => {
      const values = { ...valid(schema.shape({ id: id().required() }), form ?? body), user_id: user.id };
      if (rowOf(state, collection, values.id) || state.deletions[collection]?.[values.id])
        return current({ state, user }, values.id);
      const parentRow = requireParent(state, user, values);
      if (parentRow) values.user_id = parentRow.user_id;
      const shared = type.siblings && ['user_id', ...type.siblings].map((field) => [field, values[field]]);
      const siblings = shared && rowsLike(state, collection, Object.fromEntries(shared));
      refuseConflict(undefined, siblings, parentRow);
      note({ state, user }, 'create', values);
      put(state, collection, {
        ...nulls(Object.keys(schema.fields)),
        ...SERVER_FIELDS[collection],
        ...Object.fromEntries(stamps.map((field) => [field, new Date().toISOString()])),
        ...values,
        ...(type.file && keepFile(state, values.id, form?.file)),
        ...type.defaults?.(values, siblings),
        ...(isShared && { added_by: user.id, changed_by: user.id }),
      });
      return current({ state, user }, values.id);
    }),
    ...(type.file && {
      [`visitor GET ${path}/:id/file`]: ({ state, user, params }) =>
        state.files[ownRow(state, collection, user, params.id).id],
    }),
    [`visitor PUT ${path}/:id`]: answeredAfresh(({ state, user, params, body }) => {
      const edit = valid(schema.partial().shape({ ...type.edits?.schema().fields }), body);
      const existing = ownRow(state, collection, user, params.id);
      requireVersion(existing, body.version);
      const changes = type.edits?.merge(existing, edit, Date.now()) ?? edit;
      const values = valid(schema, { ...existing, ...changes });
      refuseConflict(existing, undefined, requireParent(state, user, existing));
      const { user_id } = requireParent(state, user, values) ?? existing;
      const fields = Object.keys(values).filter(
        (field) => JSON.stringify(values[field]) !== JSON.stringify(existing[field]),
      );
      const marks = isShared && fields.length > 0 && { user_id, changed_by: user.id };
      const row = put(state, collection, { ...changes, ...values, ...marks, id: params.id });
      if (marks) note({ state, user }, 'update', row, fields);
      return presented(state, collection, user, row);
    }),
    [`visitor DELETE ${path}/:id`]({ state, user, params, query }) {
      if (wasDeleted(state, user, params.id)) return;
      const row = ownRow(state, collection, user, params.id);
      requireVersion(row, Number(query.version));
      refuseConflict(row, undefined, requireParent(state, user, row));
      if (type.ownerDeletes && row.user_id !== user.id) throw new Refusal(409, OWNER_ONLY.code);
      note({ state, user }, 'delete', row);
      dropWithChildren(state, collection, row.id);
    },
  }).concat(
    Object.entries(commands)
      .filter(([, command]) => command.route)
      .map(commandHandler),
  );
}

export default Object.fromEntries(Object.entries(RECORD_TYPES).flatMap(handlersOf));
