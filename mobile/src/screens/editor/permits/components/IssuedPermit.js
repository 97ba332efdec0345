import { PDF_TYPE, pdfFileName } from '@visitor-companion/rules/permit/document.js';
import { replacementForm } from '@visitor-companion/rules/permit/queue.js';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '#components/Button';
import { SectionHeading } from '#components/Text';
import { useLeaveGuard } from '#hooks/useLeaveGuard';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useText } from '#hooks/useText';
import { shareFile } from '#services/shareFile';
import { layout } from '#styles/layout';
import { readPdf, replacePdf } from '../permitsApi';
import { Confirmation } from './Confirmation';
import { CopyableCode } from './CopyableAnswers';
import { NamedPreview, PermitFields } from './PermitFields';

function ReplacementForm({ application, conflict, onSaved, onCancel }) {
  const t = useText();
  const form = useSchemaForm(replacementForm, {
    defaultValues: { permit_number: application.permit_number, pdf: null },
  });
  useLeaveGuard(form);
  return (
    <>
      <SectionHeading>{t('queue.replace')}</SectionHeading>
      <PermitFields form={form} application={application} />
      <Confirmation
        form={form}
        change="replaced"
        conflict={conflict}
        onConfirm={async (values) => onSaved(await replacePdf(application, values))}
      />
      <Button kind="text" small onPress={onCancel}>
        {t('common.cancel')}
      </Button>
    </>
  );
}

/** An approved application's number and file, which can be looked at and replaced. */
export function IssuedPermit(props) {
  const { application, conflict } = props;
  const t = useText();
  const [replacing, setReplacing] = useState(false);
  const [file, setFile] = useState();
  if (replacing) return <ReplacementForm {...props} onCancel={() => setReplacing(false)} />;

  // Only a browser can draw a PDF that is held in memory.
  async function view() {
    const content = await readPdf(application);
    if (Platform.OS === 'web') setFile({ part: content });
    else await shareFile({ name: pdfFileName(application), mimeType: PDF_TYPE, content });
  }

  return (
    <>
      <SectionHeading>{t('permit.title')}</SectionHeading>
      {conflict}
      <CopyableCode label={t('permit.number')} value={application.permit_number} />
      <View style={layout.wrap}>
        <Button kind="tonal" small icon="file-pdf-box" onPress={file ? () => setFile() : view}>
          {t(file ? 'queue.hide' : 'permit.view')}
        </Button>
        <Button kind="secondary" small icon="file-replace-outline" onPress={() => setReplacing(true)}>
          {t('queue.replace')}
        </Button>
      </View>
      {file && <NamedPreview file={file} application={application} />}
    </>
  );
}
