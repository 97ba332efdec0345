import { FEED_MEGABYTES, feedImportSchema } from '@visitor-companion/rules/transit/schemas.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { FileErrors } from '#components/console/FileErrors';
import { ImportProgress } from '#components/console/ImportProgress';
import { DateField } from '#components/form/DateField';
import { FieldFrame } from '#components/form/Field';
import { PressableBox } from '#components/form/PressableBox';
import { TextField } from '#components/form/TextField';
import { FailureNotice } from '#components/Notice';
import { Screen } from '#components/Screen';
import { useFileImport } from '#hooks/useFileImport';
import { useLeaveGuard } from '#hooks/useLeaveGuard';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { toast } from '#services/feedback';
import { pickFile } from '#services/pickFile';
import { layout } from '#styles/layout';
import { size, space } from '#styles/theme';
import { FeedReport } from './components/FeedReport';

const ZIP_TYPES = ['application/zip', 'application/x-zip-compressed'];

export default function FeedImport({ route, navigation }) {
  const t = useText();
  const form = useSchemaForm(feedImportSchema, { defaultValues: { name: route.params?.name ?? '', week: null } });
  const { send, progress } = useFileImport('transit');
  const [file, setFile] = useState();
  const [outcome, setOutcome] = useState();
  useLeaveGuard(form);

  // A preview is of one file, name and week. Changing any of them takes it away.
  const choices = JSON.stringify(useWatch({ control: form.control }));
  const { report, failure } = outcome && outcome.choices === choices && outcome.file === file ? outcome : {};
  const tooLarge = file?.size > FEED_MEGABYTES * 2 ** 20;
  const fileProblem = tooLarge ? 'feed_too_large' : form.formState.isSubmitted && !file && 'feed_file_needed';

  const run = form.submit(async (values) => {
    if (!file || tooLarge) return;
    // What is imported is the week that was previewed, even if a new week has begun since.
    const answer = await send(
      file,
      { name: values.name, week: report?.week ?? values.week ?? undefined },
      report?.digest,
    );
    if (answer.failure || answer.report.dry_run) return setOutcome({ choices, file, ...answer });
    toast(t('feeds.imported', { name: answer.report.name }));
    navigation.popTo('EditorTransit');
  });

  const footer = progress ? (
    <ImportProgress {...progress} />
  ) : (
    <Button icon={report ? 'check' : 'eye-outline'} disabled={report?.unchanged} style={layout.start} onPress={run}>
      {t(report ? 'feeds.confirm' : 'feeds.preview')}
    </Button>
  );

  return (
    <Screen footer={footer}>
      <Card>
        <View style={styles.fields}>
          <FieldFrame
            label={t('feeds.file')}
            hint={t('feeds.fileHint')}
            error={fileProblem && errorText(fileProblem)}
            style={styles.field}
          >
            <View style={layout.row}>
              <PressableBox
                label={t('feeds.file')}
                shown={file?.name}
                icon="folder-zip-outline"
                error={fileProblem}
                onPress={async () => setFile((await pickFile(ZIP_TYPES)) ?? file)}
              />
            </View>
          </FieldFrame>
          <TextField
            form={form}
            name="name"
            label={t('feeds.name')}
            hint={t('feeds.nameHint')}
            autoCapitalize="none"
            style={styles.field}
          />
          <DateField
            form={form}
            name="week"
            label={t('feeds.week')}
            hint={t('feeds.weekHint')}
            clearable
            style={styles.field}
          />
        </View>
      </Card>
      <FailureNotice error={failure} />
      {failure?.details?.errors && (
        <FileErrors
          errors={failure.details.errors}
          fileName={t('feeds.file')}
          explain={(code) => t(`feeds.problems.${code}`)}
        />
      )}
      {report && <FeedReport report={report} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: size.sidebar },
});
