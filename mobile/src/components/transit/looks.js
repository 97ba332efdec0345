import { t } from '#i18n';
import { localised } from '#i18n/format';
import { tones } from '#styles/theme';

export const MODE_ICONS = { metro: 'subway-variant', tram: 'tram', bus: 'bus' };

export const lineColour = (line) => line.colour ?? tones.neutral.solid;

/** A time, with "about" where the timetable is an estimate. */
export const timeText = (time, estimated) => (estimated ? t('transit.about', { time }) : time);

export const towardsText = (service) => t('transit.towards', { name: localised(service, 'towards') });

export const mapLine = ({ line, points }) => ({ points, colour: lineColour(line) });

export const stopMarker = (stop, line) => ({
  id: stop.id,
  lat: stop.lat,
  lng: stop.lng,
  title: localised(stop, 'name'),
  colour: lineColour(line),
});
