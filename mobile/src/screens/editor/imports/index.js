import { IMPORT_MEGABYTES, IMPORT_ROWS, IMPORT_SECTIONS } from '@visitor-companion/rules/content/imports.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { ChipChoice } from '#components/Chips';
import { FileErrors } from '#components/console/FileErrors';
import { Notice } from '#components/Notice';
import { Screen } from '#components/Screen';
import { Spinner } from '#components/StateViews';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { layout } from '#styles/layout';
import { ImportReport } from './components/ImportReport';
import { exportSection, useImport } from './hooks/useImport';

const LIMITS = { megabytes: IMPORT_MEGABYTES, rows: IMPORT_ROWS };

const confirmationOf = ({ added, changed }) =>
  `imports.confirm.${added && changed ? 'both' : added ? 'added' : 'changed'}`;

function SectionImport({ section, onSection }) {
  const t = useText();
  const { file, working, report, failure, choose, checkAgain, confirm } = useImport(section);
  const errors = failure?.details?.errors;
  const explain = (code) =>
    t([`imports.problems.${code}`, `feeds.problems.${code}`, `errors.${code}`, 'errors.invalid']);
  const sections = IMPORT_SECTIONS.map((value) => ({ value, label: t(`editor.lists.${value}`) }));
  const retry = !errors && !report && failure?.code !== 'import_too_large' && (
    <Button kind="secondary" small onPress={checkAgain}>
      {t('imports.checkAgain')}
    </Button>
  );

  const footer = working ? (
    <View role="status" style={layout.row}>
      <Spinner />
      <Text variant="label" style={layout.shrink}>
        {t(`imports.working.${working}`)}
      </Text>
    </View>
  ) : (
    report?.dry_run &&
    report.added + report.changed > 0 && (
      <View style={layout.wrap}>
        <Button icon="check" onPress={confirm}>
          {t(confirmationOf(report), { added: report.added, changed: report.changed })}
        </Button>
      </View>
    )
  );

  return (
    <Screen footer={footer}>
      <Card>
        <View role="radiogroup" aria-label={t('editor.fields.section')} style={layout.wrap}>
          <ChipChoice
            options={sections}
            value={section}
            onChange={(next) => working === 'importing' || onSection(next)}
          />
        </View>
        <Text variant="small" soft>
          {t(section === 'places' ? 'imports.placesHint' : 'imports.hint', LIMITS)}
        </Text>
        <View style={layout.wrap}>
          <Button
            kind={file ? 'secondary' : 'primary'}
            icon="file-upload-outline"
            disabled={Boolean(working)}
            onPress={choose}
          >
            {t('imports.choose')}
          </Button>
          <Button kind="tonal" icon="download" onPress={() => exportSection(section)}>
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
  const [section, setSection] = useState(IMPORT_SECTIONS[0]);
  // A preview is of one section, so another section starts afresh.
  return <SectionImport key={section} section={section} onSection={setSection} />;
}
