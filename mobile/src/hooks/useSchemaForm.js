import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

/**
 * react-hook-form on a schema from rules/. `submit(work)` makes a press handler that validates and then runs
 * `work(values)`: a 422's codes go onto their fields, and any other failure becomes `failure`. While one
 * submission runs, a second tap or Enter joins it. `fill(values)` sets fields as if they were typed.
 */
export function useSchemaForm(schema, options) {
  const form = useForm({ resolver: yupResolver(schema, { stripUnknown: true }, { mode: 'sync' }), ...options });

  const running = useRef();

  function showFailure(error) {
    for (const [field, code] of Object.entries(error.fields ?? {})) form.setError(field, { type: code, message: code });
    form.setError('root', { message: error.code ?? 'unexpected' });
  }

  function fill(values) {
    for (const [field, value] of Object.entries(values)) form.setValue(field, value, { shouldDirty: true });
  }

  const submit = (work) => () =>
    (running.current ??= form
      .handleSubmit((values) => Promise.resolve(values).then(work).catch(showFailure))()
      .finally(() => (running.current = undefined)));

  return { ...form, fill, submit, failure: form.formState.errors.root?.message };
}
