import { useText } from '#hooks/useText';
import { formatDate } from '#i18n/format';
import { Caption } from './Text';

/** Where a record's facts come from, and when they were last checked. */
export function SourceLine({ source, checked_on: checkedOn }) {
  const t = useText();
  if (!source) return null;
  return (
    <Caption>
      {checkedOn ? t('sources.checked', { source, date: formatDate(checkedOn) }) : t('sources.named', { source })}
    </Caption>
  );
}
