import { Caption } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatDate } from '#i18n/format';

export function SourceLine({ source, checked_on }) {
  const t = useText();
  const unknown = t('common.notKnown');
  return (
    <Caption>
      {t('sim.source', { source: source || unknown, date: checked_on ? formatDate(checked_on) : unknown })}
    </Caption>
  );
}
