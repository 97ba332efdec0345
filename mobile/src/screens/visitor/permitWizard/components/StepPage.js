import { STEP_FIELDS } from '@visitor-companion/rules/permit/answers.js';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { FailureNotice } from '#components/Notice';
import { useText } from '#hooks/useText';
import { styles } from '../index.styles';
import { Faults } from './Faults';
import { Frame } from './Frame';

/** A step that asks questions. `form` comes from `useStepForm`. */
export function StepPage({ wizard, form, children }) {
  const t = useText();
  const scroll = useRef();
  const { errors, submitCount } = form.formState;
  const faults = STEP_FIELDS[wizard.step]
    .filter((field) => errors[field])
    .map((field) => [field, errors[field].message]);

  useEffect(() => {
    if (submitCount) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [submitCount]);

  return (
    <Frame
      wizard={wizard}
      scrollRef={scroll}
      action={{ label: t('permit.wizard.continue'), onPress: form.submit(wizard.next) }}
      failure={<FailureNotice error={form.failure} />}
    >
      {submitCount > 0 && (
        <Faults faults={faults} answers={wizard.answers} attempt={submitCount} onPick={form.setFocus} />
      )}
      <View style={styles.fields}>{children}</View>
    </Frame>
  );
}

/** The props that every field of a step takes. */
export function useFieldProps(form) {
  const t = useText();
  return (name) => ({ form, name, label: t(`permit.fields.${name}`) });
}

/** For an input whose Enter key moves to the next one, with the keyboard staying up. */
export const LEADS_ON = { enterKeyHint: 'next', blurOnSubmit: false };
