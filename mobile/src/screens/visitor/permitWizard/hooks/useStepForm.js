import { STEP_SCHEMAS } from '@visitor-companion/rules/permit/wizard.js';
import { useEffect, useEffectEvent } from 'react';
import { useSchemaForm } from '#hooks/useSchemaForm';

/** A step's form, which mirrors the wizard's answers: they also change by a passport's lines and by another device. */
export function useStepForm({ step, answers, travellers, index, faults, today, focus, type }) {
  const form = useSchemaForm(STEP_SCHEMAS[step], {
    defaultValues: answers,
    context: { today, passports: travellers.slice(0, index).map((one) => one.passport_number) },
    shouldFocusError: false,
  });
  const { watch, getValues, setValue, trigger, setFocus } = form;
  const wrong = Object.keys(form.formState.errors);

  const keep = useEffectEvent((values, { name, type: event }) => event === 'change' && type({ [name]: values[name] }));
  useEffect(() => watch((values, event) => keep(values, event)).unsubscribe, [watch]);

  // An error goes as soon as it is put right, even by a change to another field.
  const mirror = useEffectEvent(() => {
    for (const [field, value] of Object.entries(answers)) if (getValues(field) !== value) setValue(field, value);
    if (wrong.length) trigger(wrong);
  });
  const signature = JSON.stringify(answers);
  useEffect(() => mirror(), [signature]);

  const open = useEffectEvent(() => {
    if (!focus) return;
    if (faults.some((fault) => fault.index === index && fault.field === focus)) trigger(focus);
    setFocus(focus);
  });
  useEffect(() => open(), []);

  return form;
}
