import { MAP_MEGABYTES } from '@visitor-companion/rules/content/imports.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { ImportProgress } from '#components/console/ImportProgress';
import { QueryState } from '#components/console/QueryState';
import { StatCard, StatCards } from '#components/console/StatCard';
import { Notice } from '#components/Notice';
import { Screen } from '#components/Screen';
import { SectionHeading, Text } from '#components/Text';
import { useEditorQuery } from '#hooks/useEditorQuery';
import { useFileImport } from '#hooks/useFileImport';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { formatInstant } from '#i18n/format';
import { pickFile } from '#services/pickFile';
import { layout } from '#styles/layout';
import { ImportReport } from './components/ImportReport';

const ICONS = {
  drive_km: 'car-outline',
  walk_km: 'walk',
  street_names: 'sign-direction',
  districts: 'city-variant-outline',
  turn_restrictions: 'sign-caution',
};
const LIMITS = { megabytes: MAP_MEGABYTES };

function Counts({ counts }) {
  const t = useText();
  return (
    <StatCards>
      {Object.entries(ICONS).map(([name, icon]) => (
        <StatCard key={name} icon={icon} label={t(`streetMap.counts.${name}`)} value={counts[name]} />
      ))}
    </StatCards>
  );
}

function InUse({ pack }) {
  const t = useText();
  if (!pack)
    return (
      <Notice tone="warning" title={t('streetMap.none')}>
        {t('streetMap.missing')}
      </Notice>
    );
  const facts = { at: formatInstant(pack.imported_at), megabytes: (pack.bytes / 1e6).toFixed(1) };
  return (
    <>
      <Notice tone="success">{t('streetMap.inUse', facts)}</Notice>
      <Counts counts={pack.counts} />
    </>
  );
}

export default function StreetMap() {
  const t = useText();
  const about = useEditorQuery('/map/about');
  const { send, progress } = useFileImport('map');
  const [{ file, report, failure }, setStep] = useState({});

  async function run(chosen, previewed) {
    const tooLarge = chosen.size > MAP_MEGABYTES * 2 ** 20;
    setStep({ file: chosen });
    setStep({
      file: chosen,
      ...(tooLarge ? { failure: { code: 'map_too_large' } } : await send(chosen, {}, previewed)),
    });
  }

  async function choose() {
    // An extract has no media type of its own.
    const chosen = await pickFile('*/*');
    if (chosen) void run(chosen);
  }

  const [problem] = failure?.details?.errors ?? [];
  const changes = report?.dry_run && (!report.streets.unchanged || report.added + report.changed > 0);
  const footer = progress ? (
    <ImportProgress {...progress} />
  ) : (
    changes && (
      <View style={layout.wrap}>
        <Button icon="check" onPress={() => run(file, report.digest)}>
          {t('streetMap.confirm')}
        </Button>
      </View>
    )
  );

  return (
    <Screen footer={footer}>
      <Card>
        <Text variant="small" soft>
          {t('streetMap.hint', LIMITS)}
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
        </View>
        {file && <Text variant="label">{file.name}</Text>}
      </Card>
      {failure && (
        <Notice tone="danger" title={problem && errorText(failure)}>
          {errorText(problem?.code ?? failure, LIMITS)}
        </Notice>
      )}
      {report ? (
        <ImportReport report={report} more={changes}>
          <SectionHeading>{t('streetMap.streets')}</SectionHeading>
          <Counts counts={report.streets} />
          <SectionHeading>{t('editor.lists.places')}</SectionHeading>
        </ImportReport>
      ) : (
        <QueryState query={about}>{({ pack }) => <InUse pack={pack} />}</QueryState>
      )}
    </Screen>
  );
}
