import { isStale, STALE_DAYS } from '@visitor-companion/rules/sim/offers.js';
import { View } from 'react-native';
import { StatusChip } from '#components/StatusChip';
import { useText } from '#hooks/useText';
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
