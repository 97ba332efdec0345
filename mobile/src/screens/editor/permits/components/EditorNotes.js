import { editorNoteSchema } from '@visitor-companion/rules/permit/desk.js';
import { useState } from 'react';
import { View } from 'react-native';
import { v4 as uuid, v5 as nameId } from 'uuid';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { QueryState } from '#components/console/QueryState';
import { TextField } from '#components/form/TextField';
import { IconButton } from '#components/IconButton';
import { FailureNotice } from '#components/Notice';
import { Detail } from '#components/Rows';
import { SectionHeading } from '#components/Text';
import { editorWrite, useEditorQuery } from '#hooks/useEditorQuery';
import { useLeaveGuard } from '#hooks/useLeaveGuard';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { formatInstant, leftToRight } from '#i18n/format';
import { api } from '#services/api';
import { confirm } from '#services/feedback';
import { layout } from '#styles/layout';

function NoteForm({ path, onSaved }) {
  const t = useText();
  const [key] = useState(uuid);
  const form = useSchemaForm(editorNoteSchema, { defaultValues: { text: '' } });
  useLeaveGuard(form);
  // The id follows from the words, so sending them again after a lost reply adds no second note.
  const save = form.submit(({ text }) => editorWrite(api.post(path, { id: nameId(text, key), text })).then(onSaved));
  return (
    <>
      <TextField form={form} name="text" label={t('desk.notes.text')} hint={t('desk.notes.hint')} multiline />
      <FailureNotice error={form.failure} />
      <View style={layout.wrap}>
        <Button kind="tonal" small icon="plus" onPress={save}>
          {t('desk.notes.add')}
        </Button>
      </View>
    </>
  );
}

export function EditorNotes({ application }) {
  const t = useText();
  const { user } = useSession();
  const [round, setRound] = useState(0);
  const path = `/editor/permits/${application.id}/notes`;
  const offered = application.user_id !== user.id;
  const query = useEditorQuery(path, undefined, { enabled: offered });
  if (!offered) return null;

  async function remove({ id, text }) {
    if (await confirm({ title: t('desk.notes.delete'), body: text, action: t('common.delete'), danger: true }))
      await editorWrite(api.delete(`${path}/${id}`));
  }
  const note = (one) => (
    <Detail
      key={one.id}
      label={`${leftToRight(one.editor_email ?? t('queue.conflict.editor'))} · ${formatInstant(one.at)}`}
      action={
        one.editor_email === user.email && (
          <IconButton icon="delete-outline" label={t('desk.notes.delete')} onPress={() => remove(one)} />
        )
      }
    >
      {one.text}
    </Detail>
  );
  return (
    <Card>
      <SectionHeading>{t('desk.notes.title')}</SectionHeading>
      <QueryState query={query}>{({ items }) => items.map(note)}</QueryState>
      <NoteForm key={round} path={path} onSaved={() => setRound(round + 1)} />
    </Card>
  );
}
