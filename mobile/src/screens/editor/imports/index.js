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
import { ChipChoice } from '#components/Chips';
import { FileErrors } from '#components/console/FileErrors';
import { Notice } from '#components/Notice';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { api } from '#services/api';
import { shareFile } from '#services/shareFile';
import { layout } from '#styles/layout';
import { ImportPage } from './components/ImportPage';
import { ImportReport } from './components/ImportReport';
import { usePreviewedImport } from './hooks/usePreviewedImport';

const EXPORT_MS = 15 * 60_000;
const EXPORT_LABELS = { xlsx: 'imports.exportWorkbook', csv: 'imports.export' };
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
  const importing = usePreviewedImport(table, { ...LIMITS, tooLarge: 'import_too_large' });
  const { file, report, failure, progress, run } = importing;

  const errors = failure?.details?.errors;
  const explain = (code) =>
    t([`imports.problems.${code}`, `feeds.problems.${code}`, `errors.${code}`, 'errors.invalid']);
  const tables = IMPORT_TABLES.map((value) => ({ value, label: t(`editor.lists.${value}`) }));
  const retry = !errors &&
    !report &&
    failure?.code !== 'import_too_large' && { label: t('imports.checkAgain'), onPress: () => run(file) };

  const changes = report?.dry_run && report.added + report.changed > 0;

  return (
    <ImportPage
      importing={importing}
      top={
        <View role="radiogroup" aria-label={t('editor.fields.section')} style={layout.wrap}>
          <ChipChoice options={tables} value={table} onChange={(next) => progress || onTable(next)} />
        </View>
      }
      hint={t(table === 'places' ? 'imports.placesHint' : 'imports.hint', LIMITS)}
      buttons={Object.entries(EXPORT_LABELS).map(([format, label]) => (
        <Button key={format} kind="tonal" icon="download" onPress={() => exportTable(table, format)}>
          {t(label)}
        </Button>
      ))}
      confirmation={changes && t(confirmationOf(report), { added: report.added, changed: report.changed })}
    >
      {failure && (
        <Notice tone="danger" action={retry}>
          {errorText(failure, LIMITS)}
        </Notice>
      )}
      {errors && <FileErrors errors={errors} fileName={file.name} explain={explain} />}
      {report && <ImportReport report={report} />}
    </ImportPage>
  );
}

export default function Imports() {
  const [table, setTable] = useState(IMPORT_TABLES[0]);
  // A preview is of one table, so another table starts afresh.
  return <TableImport key={table} table={table} onTable={setTable} />;
}
