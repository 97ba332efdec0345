import { linesAt } from '@visitor-companion/rules/transit/stations.js';
import { WALK_KM, walksToStops } from '@visitor-companion/rules/transit/walking.js';
import { Notice } from '#components/Notice';
import { useText } from '#hooks/useText';
import { formatKm, localised } from '#i18n/format';

/** Says why there is no journey: which end has no stop, or that no lines join them, and which near them are suspended. */
export function NoJourney({ reason, travel: { timetable, streets }, from, to }) {
  const t = useText();
  if (reason === 'walk_instead') return <Notice icon="walk">{t('transit.walkInstead')}</Notice>;
  const [nearStart, nearEnd] = [from, to].map((point) => walksToStops(timetable, point, WALK_KM, streets));

  if (reason === 'no_stop_nearby') {
    const end = nearStart.length ? 'to' : nearEnd.length ? 'from' : 'both';
    return (
      <Notice icon="map-marker-off-outline" tone="warning" title={t('transit.noStopNearby')}>
        {t(`transit.noStopAt.${end}`, { km: formatKm(WALK_KM) })}
      </Notice>
    );
  }

  const lines = new Set([...nearStart, ...nearEnd].flatMap((walk) => linesAt(walk.to)));
  const names = [...lines].filter(({ suspended }) => suspended).map((line) => localised(line, 'name'));
  return (
    <Notice icon="transit-detour" tone="warning" title={t('transit.noJourney')}>
      {[t('transit.noJourneyHint'), ...names.map((name) => t('transit.isSuspended', { name }))].join(' ')}
    </Notice>
  );
}
