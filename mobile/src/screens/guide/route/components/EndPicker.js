import { listStations } from '@visitor-companion/rules/transit/stations.js';
import { PlacePicker } from '#components/places/PlacePicker';
import { LinkRow } from '#components/Rows';
import { MODE_ICONS } from '#components/transit/looks';
import { useText } from '#hooks/useText';
import { i18n } from '#i18n';

const MOST_STATIONS = 5;

/** Chooses a place or a station. For the origin, `onPick()` with nothing is the visitor's own position. */
export function EndPicker({ end, timetable, near, onPick, onClose }) {
  const t = useText();

  function stationsFor(query) {
    const found = query.trim()
      ? listStations(timetable, { query, near, language: i18n.language, limit: MOST_STATIONS })
      : [];
    return found.map(({ stop, mode }) => ({
      choice: stop,
      icon: MODE_ICONS[mode],
      hint: t(`transit.stopKinds.${mode}`),
    }));
  }

  return (
    <PlacePicker
      title={t(`transit.ends.${end}`)}
      near={near}
      matchesFor={stationsFor}
      onPick={onPick}
      onClose={onClose}
    >
      {end === 'from' && <LinkRow icon="crosshairs-gps" title={t('rides.here')} onPress={() => onPick()} />}
    </PlacePicker>
  );
}
