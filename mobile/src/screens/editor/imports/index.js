import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import {
  EXPORT_TYPES,
  IMPORT_MEGABYTES,
  IMPORT_ROWS,
  IMPORT_TABLES,
} from '@visitor-companion/rules/content/imports.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { ChipChoice } from '#components/Chips';
import { FileErrors } from '#components/console/FileErrors';
import { ImportProgress } from '#components/console/ImportProgress';
import { Notice } from '#components/Notice';
import { Screen } from '#components/Screen';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { api } from '#services/api';
import { shareFile } from '#services/shareFile';
import { layout } from '#styles/layout';
import { ImportReport } from './components/ImportReport';
import { usePreviewedImport } from './hooks/usePreviewedImport';

const EXPORT_MS = 15 * 60_000;
const LIMITS = { megabytes: IMPORT_MEGABYTES, rows: IMPORT_ROWS };

const confirmationOf = ({ added, changed }) =>
  `imports.confirm.${added && changed ? 'both' : added ? 'added' : 'changed'}`;

async function exportTable(table, format) {
  const mimeType = EXPORT_TYPES[format];
  const content = await api.get(`/editor/export/${table}`, {
    params: { format },
    expects: mimeType,
    timeout: EXPORT_MS,
    quiet: true,
  });
  await shareFile({ name: `${table}-${qatarDate(new Date())}.${format}`, mimeType, content });
}

function TableImport({ table, onTable }) {
  const t = useText();
  const { file, report, failure, progress, run, choose } = usePreviewedImport(table, {
    ...LIMITS,
    tooLarge: 'import_too_large',
  });

  const errors = failure?.details?.errors;
  const explain = (code) =>
    t([`imports.problems.${code}`, `feeds.problems.${code}`, `errors.${code}`, 'errors.invalid']);
  const tables = IMPORT_TABLES.map((value) => ({ value, label: t(`editor.lists.${value}`) }));
  const retry = !errors && !report && failure?.code !== 'import_too_large' && (
    <Button kind="secondary" small onPress={() => run(file)}>
      {t('imports.checkAgain')}
    </Button>
  );

  const footer = progress ? (
    <ImportProgress {...progress} />
  ) : (
    report?.dry_run &&
    report.added + report.changed > 0 && (
      <View style={layout.wrap}>
        <Button icon="check" onPress={() => run(file, report.digest)}>
          {t(confirmationOf(report), { added: report.added, changed: report.changed })}
        </Button>
      </View>
    )
  );

  return (
    <Screen footer={footer}>
      <Card>
        <View role="radiogroup" aria-label={t('editor.fields.section')} style={layout.wrap}>
          <ChipChoice options={tables} value={table} onChange={(next) => progress || onTable(next)} />
        </View>
        <Text variant="small" soft>
          {t(table === 'places' ? 'imports.placesHint' : 'imports.hint', LIMITS)}
        </Text>
        <View style={layout.wrap}>
          <Button
            kind={file ? 'secondary' : 'primary'}
            icon="file-upload-outline"
            disabled={Boolean(progress)}
            onPress={choose}
          >
            {t('imports.choose')}
          </Button>
          <Button kind="tonal" icon="download" onPress={() => exportTable(table, 'xlsx')}>
            {t('imports.exportWorkbook')}
          </Button>
          <Button kind="tonal" icon="download" onPress={() => exportTable(table, 'csv')}>
            {t('imports.export')}
          </Button>
        </View>
        {file && <Text variant="label">{file.name}</Text>}
      </Card>
      {failure && (
        <Notice tone="danger" actions={retry}>
          {errorText(failure, LIMITS)}
        </Notice>
      )}
      {errors && <FileErrors errors={errors} fileName={file.name} explain={explain} />}
      {report && <ImportReport report={report} />}
    </Screen>
  );
}

export default function Imports() {
  const [table, setTable] = useState(IMPORT_TABLES[0]);
  // A preview is of one table, so another table starts afresh.
  return <TableImport key={table} table={table} onTable={setTable} />;
}
