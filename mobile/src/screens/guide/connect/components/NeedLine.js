import { IconRow } from '#components/Rows';
import { useText } from '#hooks/useText';
import { formatDays } from '#i18n/format';
import { formatGb } from '#i18n/simOffers';

export function NeedLine({ need }) {
  const t = useText();
  return (
    <IconRow icon="bag-suitcase-outline">
      {t('connect.need.summary', { days: formatDays(need.days), data: formatGb(need.gb) })}
    </IconRow>
  );
}
