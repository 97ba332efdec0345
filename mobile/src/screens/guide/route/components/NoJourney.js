import { linesAt } from '@visitor-companion/rules/transit/stations.js';
import { WALK_KM, walksToStops } from '@visitor-companion/rules/transit/walking.js';
import { EmptyState } from '#components/StateViews';
import { useText } from '#hooks/useText';
import { formatKm, localised } from '#i18n/format';

/** Says why there is no journey: which end has no stop, or that no lines join them, and which near them are suspended. */
export function NoJourney({ reason, timetable, from, to }) {
  const t = useText();
  const [nearStart, nearEnd] = [from, to].map((point) => walksToStops(timetable, point, WALK_KM));

  if (reason === 'no_stop_nearby') {
    const end = nearStart.length ? 'to' : nearEnd.length ? 'from' : 'both';
    return (
      <EmptyState icon="map-marker-off-outline" tone="warning" title={t('transit.noStopNearby')}>
        {t(`transit.noStopAt.${end}`, { km: formatKm(WALK_KM) })}
      </EmptyState>
    );
  }

  const lines = new Set([...nearStart, ...nearEnd].flatMap((walk) => linesAt(walk.to)));
  const names = [...lines].filter(({ suspended }) => suspended).map((line) => localised(line, 'name'));
  return (
    <EmptyState icon="transit-detour" tone="warning" title={t('transit.noJourney')}>
      {[t('transit.noJourneyHint'), ...names.map((name) => t('transit.isSuspended', { name }))].join(' ')}
    </EmptyState>
  );
}
