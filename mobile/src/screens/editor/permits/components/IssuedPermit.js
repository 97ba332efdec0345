import { PDF_TYPE, pdfFileName } from '@visitor-companion/rules/permit/document.js';
import { replacementForm } from '@visitor-companion/rules/permit/queue.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { SectionHeading } from '#components/Text';
import { useLeaveGuard } from '#hooks/useLeaveGuard';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { openFile, replacePdf } from '../permitsApi';
import { Confirmation } from './Confirmation';
import { CopyableCode } from './CopyableAnswers';
import { NamedPreview, PermitFields } from './PermitFields';

function ReplacementForm({ traveller, conflict, write, onCancel }) {
  const t = useText();
  const form = useSchemaForm(replacementForm, {
    defaultValues: { permit_number: traveller.permit_number, pdf: null },
  });
  useLeaveGuard(form);
  return (
    <>
      <SectionHeading>{t('queue.replace')}</SectionHeading>
      <PermitFields form={form} traveller={traveller} />
      <Confirmation
        form={form}
        change="replaced"
        conflict={conflict}
        onConfirm={(values) => write(replacePdf, { ...values, traveller_id: traveller.id })}
      />
      <Button kind="text" small onPress={onCancel}>
        {t('common.cancel')}
      </Button>
    </>
  );
}

/** An approved traveller's number and file, which can be looked at and replaced. */
export function IssuedPermit(props) {
  const { application, traveller, conflict } = props;
  const t = useText();
  const [replacing, setReplacing] = useState(false);
  const [file, setFile] = useState();
  if (replacing) return <ReplacementForm {...props} onCancel={() => setReplacing(false)} />;

  const view = () =>
    openFile(traveller.permit_pdf_path, PDF_TYPE, pdfFileName(application, traveller.id)).then(setFile);

  return (
    <>
      <SectionHeading>{t('permit.title')}</SectionHeading>
      {conflict}
      <CopyableCode label={t('permit.number')} value={traveller.permit_number} />
      <View style={layout.wrap}>
        <Button kind="tonal" small icon="file-pdf-box" onPress={file ? () => setFile() : view}>
          {t(file ? 'queue.hide' : 'permit.view')}
        </Button>
        <Button kind="secondary" small icon="file-replace-outline" onPress={() => setReplacing(true)}>
          {t('queue.replace')}
        </Button>
      </View>
      {file && <NamedPreview file={file} traveller={traveller} />}
    </>
  );
}
