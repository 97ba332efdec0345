import { useNote } from '#hooks/useGuide';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { IconRow } from '../Rows';

export function FaresNote() {
  const note = useNote('transit_fares');
  return note ? <IconRow icon="ticket-outline">{localised(note, 'text')}</IconRow> : null;
}

export function EstimateNote() {
  const t = useText();
  return <IconRow icon="clock-outline">{t('transit.estimated')}</IconRow>;
}
