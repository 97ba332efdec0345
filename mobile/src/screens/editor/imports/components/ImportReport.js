import { View } from 'react-native';
import { Card } from '#components/Card';
import { RecordTable } from '#components/console/RecordTable';
import { StatCard, StatCards } from '#components/console/StatCard';
import { Notice } from '#components/Notice';
import { Hint, SectionHeading, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';

const COUNTS = {
  added: { icon: 'plus', tone: 'success' },
  changed: { icon: 'pencil-outline', tone: 'warning' },
  unchanged: { icon: 'equal', tone: 'neutral' },
};

function Changes({ changes }) {
  const t = useText();
  const shown = (text) => (text ? leftToRight(text) : t('imports.empty'));
  return (
    <View>
      {changes.map(({ column, from, to }) => (
        <Text key={column} variant="small" numberOfLines={4}>
          {t('imports.change', { column: leftToRight(column), from: shown(from), to: shown(to) })}
        </Text>
      ))}
    </View>
  );
}

function Listed({ kind, report, children }) {
  const t = useText();
  const shown = report.preview[kind].length;
  if (shown === 0) return null;
  return (
    <>
      <SectionHeading>{t(`imports.listed.${kind}`)}</SectionHeading>
      {children}
      {report[kind] > shown && <Hint>{t('imports.firstOf', { shown, total: report[kind] })}</Hint>}
    </>
  );
}

function Preview({ report }) {
  const t = useText();
  const columns = [
    { title: t('editor.fields.name'), value: ({ name }) => name },
    { title: t('imports.changes'), value: ({ changes }) => <Changes changes={changes} />, flex: 2 },
  ];
  const changed = report.preview.changed.map((item, id) => ({ id, ...item }));
  return (
    <>
      <Listed kind="changed" report={report}>
        <RecordTable label={t('imports.listed.changed')} items={changed} columns={columns} />
      </Listed>
      <Listed kind="added" report={report}>
        <Card>
          {report.preview.added.map(({ name }, index) => (
            <Text key={index} variant="small">
              {name}
            </Text>
          ))}
        </Card>
      </Listed>
    </>
  );
}

/** `children` tell of what else the file changes, which counts as a change if it is `more`. */
export function ImportReport({ report, more, children }) {
  const t = useText();
  const outcome = !report.dry_run ? 'done' : more || report.added + report.changed > 0 ? 'previewed' : 'same';
  return (
    <>
      <Notice tone={outcome === 'done' ? 'success' : 'info'}>{t(`imports.outcomes.${outcome}`)}</Notice>
      {children}
      <StatCards>
        {Object.entries(COUNTS).map(([kind, look]) => (
          <StatCard key={kind} {...look} label={t(`imports.counts.${kind}`)} value={report[kind]} />
        ))}
      </StatCards>
      {report.warnings.map(({ code, count, value }) => (
        <Notice key={code} tone="warning">
          {t(`imports.notes.${code}`, { value: value ? leftToRight(value) : count })}
        </Notice>
      ))}
      {report.dry_run && <Preview report={report} />}
    </>
  );
}
