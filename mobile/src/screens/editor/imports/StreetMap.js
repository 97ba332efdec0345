import { MAP_MEGABYTES } from '@visitor-companion/rules/content/imports.js';
import { QueryState } from '#components/console/QueryState';
import { StatCard, StatCards } from '#components/console/StatCard';
import { Notice } from '#components/Notice';
import { SectionHeading } from '#components/Text';
import { useEditorQuery } from '#hooks/useEditorQuery';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { formatInstant } from '#i18n/format';
import { ImportPage } from './components/ImportPage';
import { ImportReport } from './components/ImportReport';
import { usePreviewedImport } from './hooks/usePreviewedImport';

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
  const importing = usePreviewedImport('map', { ...LIMITS, tooLarge: 'map_too_large' });
  const { report, failure } = importing;

  const [problem] = failure?.details?.errors ?? [];
  const changes = report?.dry_run && (!report.streets.unchanged || report.added + report.changed > 0);

  return (
    <ImportPage
      importing={importing}
      hint={t('streetMap.hint', LIMITS)}
      confirmation={changes && t('streetMap.confirm')}
    >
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
    </ImportPage>
  );
}
