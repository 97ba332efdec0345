import { isStale, STALE_DAYS } from '@visitor-companion/rules/sim/offers.js';
import { View } from 'react-native';
import { StatusChip } from '#components/StatusChip';
import { Caption } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatDate } from '#i18n/format';
import { layout } from '#styles/layout';

/** What to know before relying on any of `offers`. */
export function OfferMarks({ offers, today }) {
  const t = useText();
  const abroad = offers.some((offer) => offer.abroad_only);
  const stale = offers.some((offer) => isStale(offer, today));
  if (!abroad && !stale) return null;
  return (
    <View style={layout.wrap}>
      {abroad && (
        <StatusChip tone="info" icon="airplane-takeoff">
          {t('connect.abroadOnly')}
        </StatusChip>
      )}
      {stale && (
        <StatusChip tone="warning" icon="clock-alert-outline">
          {t('connect.stale', { days: STALE_DAYS })}
        </StatusChip>
      )}
    </View>
  );
}

/** Where the prices of `offers` come from, and when. */
export function PriceSources({ offers }) {
  const t = useText();
  const lines = offers.map(({ checked_on, source }) =>
    t('connect.offer.checked', {
      date: checked_on ? formatDate(checked_on) : t('common.notKnown'),
      source: source || t('common.notKnown'),
    }),
  );
  return [...new Set(lines)].map((line) => <Caption key={line}>{line}</Caption>);
}
