import { PDF_MEGABYTES, PDF_TYPE } from '@visitor-companion/rules/permit/document.js';
import { fullName } from '@visitor-companion/rules/permit/answers.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { asField, FieldFrame } from '#components/form/Field';
import { TextField } from '#components/form/TextField';
import { answerText } from '#components/permit/Answers';
import { PdfPreview } from '#components/permit/PdfPreview';
import { Hint, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { toastFailure } from '#services/feedback';
import { pickFile } from '#services/pickFile';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';

const LIMIT = { megabytes: PDF_MEGABYTES };

/** A PDF with the name and passport of the person whom it must be for, last so that they are beside the button. */
export function NamedPreview({ file, traveller, filling }) {
  const t = useText();
  return (
    <View style={[styles.document, filling && layout.fill]}>
      <View style={filling ? layout.fill : styles.page}>
        <PdfPreview file={file} title={t('queue.file')} />
      </View>
      <View style={styles.holder}>
        <Text variant="caption" tone="info">
          {t('queue.checkName')}
        </Text>
        <Text variant="heading" tone="info">
          {fullName(traveller)}
        </Text>
        {['passport_number', 'date_of_birth'].map((field) => (
          <Text key={field} variant="small" tone="info">
            {`${t(`permit.fields.${field}`)}: ${answerText(traveller, field)}`}
          </Text>
        ))}
      </View>
    </View>
  );
}

const PdfField = asField(function PdfInput({ value, onChange, error, traveller }) {
  const t = useText();
  // Not awaited: a browser does not always say that its picker was closed, and the button would stay busy.
  const choose = () => void pickFile(PDF_TYPE).then((file) => file && onChange(file), toastFailure);
  return (
    <FieldFrame label={t('queue.file')} hint={value ? undefined : t('queue.pdfHint', LIMIT)} error={error}>
      <View style={layout.wrap}>
        <Button kind="tonal" small icon="file-pdf-box" onPress={choose}>
          {t(value ? 'queue.chooseAnother' : 'queue.choosePdf')}
        </Button>
        <Hint style={layout.shrink}>{value?.name}</Hint>
      </View>
      {value && <NamedPreview file={value} traveller={traveller} />}
    </FieldFrame>
  );
});

export function PermitFields({ form, traveller }) {
  const t = useText();
  return (
    <>
      <TextField
        form={form}
        name="permit_number"
        label={t('permit.number')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        leftToRight
      />
      <PdfField form={form} name="pdf" traveller={traveller} errorValues={LIMIT} />
    </>
  );
}
