import { questionSchema } from '@visitor-companion/rules/permit/schemas.js';
import { asField } from '#components/form/Field';
import { TextField } from '#components/form/TextField';
import { PathChoice } from '#components/permit/PathChoice';
import { Sheet } from '#components/Sheet';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useText } from '#hooks/useText';
import { ask } from '../permitsApi';
import { Confirmation } from './Confirmation';

const PathsField = asField(PathChoice);

/** Asks the applicant about some answers or documents, starting from those of the traveller at `index`. */
export function AskSheet({ application, index, conflict, write, onClose }) {
  const t = useText();
  const form = useSchemaForm(questionSchema, { defaultValues: { fields: [], text: '' } });
  return (
    <Sheet title={t('queue.ask.title')} onClose={onClose}>
      <PathsField form={form} name="fields" label={t('queue.ask.about')} application={application} startAt={index} />
      <TextField form={form} name="text" label={t('queue.ask.text')} hint={t('queue.reasonHint')} multiline />
      <Confirmation form={form} change="question" conflict={conflict} onConfirm={(values) => write(ask, values)} />
    </Sheet>
  );
}
