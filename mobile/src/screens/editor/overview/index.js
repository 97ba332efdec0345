import { STALE_DAYS } from '@visitor-companion/rules/sim/offers.js';
import { QueryState } from '#components/console/QueryState';
import { StatCard, StatCards } from '#components/console/StatCard';
import { Notice } from '#components/Notice';
import { Screen } from '#components/Screen';
import { SectionHeading } from '#components/Text';
import { useEditorQuery } from '#hooks/useEditorQuery';
import { useText } from '#hooks/useText';

const COUNTS = [
  { name: 'permits_waiting', icon: 'passport', screen: 'EditorPermits', params: { state: 'waiting' } },
  { name: 'stale_sim_offers', icon: 'sim-outline', screen: 'EditorSimOffers', params: { filter: 'stale' } },
  { name: 'places_without_hours', icon: 'clock-outline', screen: 'EditorPlaces', params: { filter: 'no_hours' } },
];

function MissingMap({ onImport }) {
  const t = useText();
  const { data } = useEditorQuery('/map/about');
  if (!data || data.pack) return null;
  const action = { label: t('streetMap.import'), onPress: onImport };
  return (
    <Notice tone="warning" icon="map-outline" title={t('streetMap.none')} action={action}>
      {t('streetMap.missing')}
    </Notice>
  );
}

export default function Overview({ navigation }) {
  const t = useText();
  const query = useEditorQuery('/editor/overview');
  return (
    <Screen onRefresh={query.refetch}>
      <MissingMap onImport={() => navigation.navigate('EditorMap')} />
      <SectionHeading>{t('editor.overview.heading')}</SectionHeading>
      <QueryState query={query}>
        {(counts) => (
          <StatCards>
            {COUNTS.map(({ name, icon, screen, params }) => (
              <StatCard
                key={name}
                icon={icon}
                tone={counts[name] > 0 ? 'warning' : 'success'}
                label={t(`editor.overview.counts.${name}`)}
                hint={t(`editor.overview.hints.${name}`, { days: STALE_DAYS })}
                value={counts[name]}
                onPress={() => navigation.navigate(screen, params)}
              />
            ))}
          </StatCards>
        )}
      </QueryState>
    </Screen>
  );
}
