import { check } from '@visitor-companion/rules/common/check.js';
import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { blankRecord, CONTENT_SCHEMAS } from '@visitor-companion/rules/content/schemas.js';
import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useLeaveWhenDone } from '#hooks/useLeaveGuard';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { t } from '#i18n';
import { confirm, toast } from '#services/feedback';
import { contentApi } from '../contentApi';
import { CONTENT_VIEWS } from '../collections';

/** JSON with sorted keys, since the database returns an object's keys in an order of its own. */
const canonical = (value) =>
  JSON.stringify(value ?? null, (_, part) =>
    part?.constructor === Object ? Object.fromEntries(Object.entries(part).sort()) : part,
  );

function newRecord(collection, original) {
  const now = new Date();
  const checked_on = CONTENT_VIEWS[collection].dated ? qatarDate(now) : null;
  return { ...blankRecord(collection, now), ...original, active: true, checked_on };
}

/** What is saved is what the form shows, so a field that it hides is blank. */
function asShown(collection, values) {
  const { inputs = {}, settle = (same) => same } = CONTENT_VIEWS[collection];
  const blank = blankRecord(collection, new Date());
  const hidden = Object.keys(inputs).filter((name) => inputs[name](values)?.hidden);
  return settle({ ...values, ...Object.fromEntries(hidden.map((name) => [name, blank[name]])) });
}

/**
 * The form of one record: `existing`, or a new one that may start as a copy of `original`. `onDone` is called after
 * it is saved or deleted. When somebody else saved first, their changes are taken into the form under the editor's
 * own, and `conflict` is `{record, fields}`: nothing is stored until the editor saves again.
 */
export function useRecordForm({ collection, existing, original, onDone }) {
  const schema = CONTENT_SCHEMAS[collection];
  const calls = contentApi(collection);
  const names = Object.keys(schema.fields);
  const differing = (a, b) => names.filter((name) => canonical(a[name]) !== canonical(b[name]));
  const pick = (record, fields = names) => Object.fromEntries(fields.map((name) => [name, record[name] ?? null]));

  const [start] = useState(() => ({ id: uuid(), values: pick(existing ?? newRecord(collection, original)) }));
  const [saved, setSaved] = useState(existing);
  const [conflict, setConflict] = useState();
  const [done, setDone] = useState(false);
  const form = useSchemaForm(schema, { defaultValues: start.values });

  useLeaveWhenDone(form, done, onDone);

  // Whoever types a price has just looked it up, and visitors must not see it under the old price's date.
  const { watch, getFieldState, setValue } = form;
  useEffect(() => {
    const { unsubscribe } = watch((_, { name, type }) => {
      if (type === 'change' && CONTENT_VIEWS[collection].prices?.includes(name) && !getFieldState('checked_on').isDirty)
        setValue('checked_on', qatarDate(new Date()), { shouldDirty: true });
    });
    return unsubscribe;
  }, [collection, watch, getFieldState, setValue]);

  async function takeNewer(mine) {
    const record = await calls.read(saved.id);
    form.reset(pick(record));
    form.fill(mine);
    setConflict({ record, fields: differing(saved, record) });
    setSaved(record);
  }

  const changesTo = (record, values) => pick(values, differing(check(schema, record).value ?? record, values));

  async function store(values) {
    // If the answer to an earlier try was lost, adding gives back that record, and what was typed since is a change.
    const record = saved ?? (await calls.add({ ...values, id: start.id }));
    const changes = changesTo(record, values);
    if (Object.keys(changes).length > 0) await calls.change(record, changes);
  }

  async function finish(work, mine, message) {
    setConflict(undefined);
    try {
      await work();
    } catch (failure) {
      if (failure.code === 'stale_version' && saved) return takeNewer(mine());
      throw failure;
    }
    toast(t(message));
    setDone(true);
  }

  async function remove(name) {
    const body = t(schema.fields.active ? 'editor.deleteOrRetire' : 'editor.deleteBody');
    if (await confirm({ title: t('editor.deleteTitle', { name }), body, action: t('common.delete'), danger: true }))
      await finish(
        () => calls.remove(saved),
        () => changesTo(saved, form.getValues()),
        'editor.done.deleted',
      );
  }

  const save = form.submit(async (values) => {
    const shown = asShown(collection, values);
    const question = CONTENT_VIEWS[collection].ask?.(shown);
    if (question && !(await confirm(question))) return;
    await finish(
      () => store(shown),
      () => changesTo(saved, values),
      'editor.done.saved',
    );
  });

  return { form, schema, saved, conflict, save, remove };
}
