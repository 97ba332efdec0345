import { savedReasonSchema } from '@visitor-companion/rules/permit/desk.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { v4 as uuid } from 'uuid';
import { Button } from '#components/Button';
import { Chip } from '#components/Chips';
import { FieldFrame } from '#components/form/Field';
import { TextField } from '#components/form/TextField';
import { IconButton } from '#components/IconButton';
import { FailureNotice } from '#components/Notice';
import { Sheet } from '#components/Sheet';
import { editorWrite, useEditorQuery } from '#hooks/useEditorQuery';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useText } from '#hooks/useText';
import { i18n } from '#i18n';
import { api } from '#services/api';
import { layout } from '#styles/layout';

const PATH = '/editor/rejection-reasons';

function ReasonSheet({ reason: { id, isNew, ...texts }, onClose }) {
  const t = useText();
  const form = useSchemaForm(savedReasonSchema, { defaultValues: { text_en: '', text_ar: '', ...texts } });
  const actions = (
    <>
      {!isNew && (
        <Button kind="danger" onPress={() => editorWrite(api.delete(`${PATH}/${id}`)).then(onClose)}>
          {t('common.delete')}
        </Button>
      )}
      <Button onPress={form.submit((values) => editorWrite(api.put(`${PATH}/${id}`, values)).then(onClose))}>
        {t('common.save')}
      </Button>
    </>
  );
  return (
    <Sheet title={t(isNew ? 'desk.reasons.add' : 'desk.reasons.edit')} actions={actions} onClose={onClose}>
      <TextField form={form} name="text_en" label={t('desk.reasons.english')} multiline leftToRight />
      <TextField form={form} name="text_ar" label={t('desk.reasons.arabic')} multiline />
      <FailureNotice error={form.failure} />
    </Sheet>
  );
}

/** Reasons are listed in the editor's language. Choosing one fills the form's reason in `language`, the applicant's. */
export function SavedReasons({ form, language }) {
  const t = useText();
  const own = i18n.language;
  const { data, error } = useEditorQuery(PATH);
  const [editing, setEditing] = useState();
  const typed = useWatch({ control: form.control, name: 'reason_rejected' });
  const field = `text_${language ?? own}`;
  const fill = (reason) => form.setValue('reason_rejected', reason[field], { shouldDirty: true, shouldValidate: true });
  const reasons = data?.items ?? [];
  const chosen = reasons.find((reason) => reason[field] === typed);
  const add = () => setEditing({ id: uuid(), isNew: true, [field]: chosen ? '' : typed });

  return (
    <FieldFrame label={t('desk.reasons.title')} hint={t(`desk.reasons.reads.${language ?? own}`)}>
      <FailureNotice error={error} />
      {reasons.map((reason) => (
        <View key={reason.id} style={layout.row}>
          <View style={layout.shrink}>
            <Chip single selected={reason === chosen} onPress={() => fill(reason)}>
              {reason[`text_${own}`]}
            </Chip>
          </View>
          <IconButton
            icon="pencil-outline"
            label={`${t('common.edit')}: ${reason[`text_${own}`]}`}
            onPress={() => setEditing(reason)}
          />
        </View>
      ))}
      <View style={layout.wrap}>
        <Button kind="text" small icon="plus" onPress={add}>
          {t('desk.reasons.add')}
        </Button>
      </View>
      {editing && <ReasonSheet reason={editing} onClose={() => setEditing()} />}
    </FieldFrame>
  );
}
