import { useState } from 'react';
import { View } from 'react-native';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { DOCUMENTS, removeDocuments } from '#services/permit/documents';
import { layout } from '#styles/layout';
import { Button } from '../Button';
import { AttachSheet } from '../files/AttachSheet';
import { FileSheet } from '../files/FileSheet';
import { IconRow } from '../Rows';
import { Text } from '../Text';

function Standing({ document }) {
  const t = useText();
  if (!document) return <IconRow icon="paperclip">{t('attach.none')}</IconRow>;
  const { refused, waiting } = document;
  if (refused)
    return (
      <IconRow icon="alert-circle-outline" tone="danger">
        {errorText(refused.fields?.file ?? refused.code)}
      </IconRow>
    );
  return (
    <IconRow icon={waiting ? 'cloud-upload-outline' : 'check-circle-outline'} tone={waiting ? undefined : 'success'}>
      {t(waiting ? 'sync.waiting' : 'attach.done')}
    </IconRow>
  );
}

/** One of an application's places for a document. With `onPick(picked)` it can be filled, replaced and emptied. */
export function DocumentRow({ application, document, label, onPick }) {
  const t = useText();
  const [open, setOpen] = useState();
  const close = () => setOpen(undefined);
  const verb = t(document ? 'attach.view' : 'attach.add');
  const removable = document && !application.document_ids?.includes(document.id);
  const actions = onPick && (
    <>
      {removable && (
        <Button small kind="danger" onPress={() => removeDocuments(application, [document]).then(close)}>
          {t('attach.remove')}
        </Button>
      )}
      <Button small kind="secondary" onPress={() => setOpen('choice')}>
        {t('attach.replace')}
      </Button>
    </>
  );
  return (
    <View style={layout.between}>
      <View style={layout.fill}>
        <Text variant="label">{label}</Text>
        <Standing document={document} />
      </View>
      <Button
        small
        kind={document ? 'text' : 'tonal'}
        label={`${verb}: ${label}`}
        onPress={() => setOpen(document ? 'file' : 'choice')}
      >
        {verb}
      </Button>
      {open === 'choice' && <AttachSheet title={label} onPick={onPick} onClose={close} />}
      {open === 'file' && document && (
        <FileSheet collection={DOCUMENTS} record={document} title={label} actions={actions} onClose={close} />
      )}
    </View>
  );
}
