import { DOCUMENT_KINDS, documentsByPath, pathOf } from '@visitor-companion/rules/permit/travellers.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { FilePreview } from '#components/files/FilePreview';
import { SectionHeading, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { fileName } from '#services/account/recordFiles';
import { shareFile } from '#services/shareFile';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';
import { openFile } from '../permitsApi';

/** The documents of the traveller at `index` and those that all share. One that a correction replaced comes after. */
export function Documents({ application, index }) {
  const t = useText();
  const [shown, setShown] = useState();
  const newest = documentsByPath(application, application.documents);
  const current = DOCUMENT_KINDS.map((kind) => newest[pathOf(index, kind)]).filter(Boolean);
  const replaced = application.documents.filter((one) =>
    current.some((other) => other !== one && other.kind === one.kind && other.traveller_id === one.traveller_id),
  );
  const label = (one) => t(`permit.fields.${one.kind}`) + (replaced.includes(one) ? ` (${t('queue.earlier')})` : '');

  async function view(document) {
    const name = fileName(`${application.reference}-${index + 1}-${document.kind}`, document);
    const file = await openFile(`/permit/${application.id}/documents/${document.id}`, document.file_type, name);
    setShown(file && { document, file, name });
  }
  const save = () => shareFile({ name: shown.name, mimeType: shown.document.file_type, content: shown.file.part });

  return (
    <Card>
      <SectionHeading>{t('queue.documents')}</SectionHeading>
      {!current.length && <Text soft>{t('queue.noDocuments')}</Text>}
      <View style={layout.wrap}>
        {[...current, ...replaced].map((one) => (
          <Button
            key={one.id}
            small
            kind="tonal"
            icon="paperclip"
            onPress={() => (shown?.document.id === one.id ? setShown() : view(one))}
          >
            {label(one)}
          </Button>
        ))}
      </View>
      {shown && (
        <>
          <View style={[styles.document, styles.page]}>
            <FilePreview file={shown.file} type={shown.document.file_type} title={label(shown.document)} />
          </View>
          <Button small kind="text" icon="tray-arrow-down" onPress={save}>
            {t('permit.pdf.share')}
          </Button>
        </>
      )}
    </Card>
  );
}
