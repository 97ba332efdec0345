import { fullName } from '@visitor-companion/rules/permit/answers.js';
import { decisionForm } from '@visitor-companion/rules/permit/queue.js';
import { nextStates } from '@visitor-companion/rules/permit/states.js';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '#components/form/ChoiceField';
import { TextField } from '#components/form/TextField';
import { STATE_LOOKS } from '#components/permit/StateChip';
import { SectionHeading } from '#components/Text';
import { useLeaveGuard } from '#hooks/useLeaveGuard';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useText } from '#hooks/useText';
import { setStatus } from '../permitsApi';
import { Confirmation } from './Confirmation';
import { PermitFields } from './PermitFields';
import { SavedReasons } from './SavedReasons';

export function StatusForm({ application, traveller, conflict, write, onDecided }) {
  const t = useText();
  const states = nextStates(application.state, 'editor');
  const defaultValues = {
    state: states.length > 1 ? null : states[0],
    permit_number: '',
    reason_rejected: '',
    pdf: null,
  };
  const form = useSchemaForm(decisionForm, { defaultValues });
  const state = useWatch({ control: form.control, name: 'state' });
  useLeaveGuard(form);
  const { clearErrors } = form;
  useEffect(() => clearErrors(), [state, clearErrors]);
  const options = states.map((value) => ({ value, icon: STATE_LOOKS[value].icon, label: t(`permit.states.${value}`) }));
  const ofOne = states.length > 1 && application.companions.length > 0;

  async function confirm(values) {
    await write(setStatus, { ...values, ...(ofOne && { traveller_id: traveller.id }) });
    if (ofOne) onDecided();
  }

  return (
    <>
      <SectionHeading>
        {ofOne ? t('queue.outcomeOf', { name: fullName(traveller) }) : t('queue.setStatus')}
      </SectionHeading>
      {states.length > 1 && <ChoiceField form={form} name="state" label={t('queue.decision')} options={options} />}
      {state === 'approved' && <PermitFields form={form} traveller={traveller} />}
      {state === 'rejected' && <SavedReasons form={form} language={application.language} />}
      {state === 'rejected' && (
        <TextField
          form={form}
          name="reason_rejected"
          label={t('queue.reason')}
          hint={t('queue.reasonHint')}
          multiline
        />
      )}
      <Confirmation
        form={form}
        change={state}
        effect={ofOne ? 'outcome' : state}
        conflict={conflict}
        onConfirm={confirm}
      />
    </>
  );
}
