import { useNote } from '#hooks/useGuide';
import { localised } from '#i18n/format';
import { PhoneRow } from './PhoneRow';

/** The phone line that editors keep as the note of this `name`. */
export function HelpLine({ name }) {
  const note = useNote(name);
  return note?.phone ? <PhoneRow label={localised(note, 'text')} number={note.phone} /> : null;
}
