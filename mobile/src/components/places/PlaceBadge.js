import { radius, size as sizes } from '#styles/theme';
import { Drawing } from '../Drawing';
import { IconCircle } from '../Icon';
import { sightDrawing } from './drawings';
import { placeLook } from './looks';

/** A place's small picture in a row: a well-known sight's drawing, or else the icon of its kind. */
export function PlaceBadge({ place, size = sizes.button }) {
  const drawing = sightDrawing(place);
  if (drawing) return <Drawing source={drawing} style={{ width: size, height: size, borderRadius: radius.card }} />;
  const { icon, tone } = placeLook(place);
  return <IconCircle name={icon} tone={tone} size={size} />;
}
