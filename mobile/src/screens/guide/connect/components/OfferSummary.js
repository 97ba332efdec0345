import { hasSimFee, pricePerDay, pricePerGb } from '@visitor-companion/rules/sim/offers.js';
import { View } from 'react-native';
import { IconRow } from '#components/Rows';
import { Caption, Hint, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatDays, formatQar } from '#i18n/format';
import { formatGb, offerName, simName } from '#i18n/simOffers';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';
import { OfferMarks } from './OfferMarks';

function Stat({ value, children }) {
  return (
    <View style={[layout.half, styles.stat]}>
      <Text variant="heading" tone="info">
        {value}
      </Text>
      {children ? (
        <Text variant="caption" tone="info">
          {children}
        </Text>
      ) : null}
    </View>
  );
}

/** What an offer gives and costs, as the top of a card. */
export function OfferSummary({ offer, today }) {
  const t = useText();
  const perGb = pricePerGb(offer);
  const minutes = (count) => count ?? t('common.notKnown');
  return (
    <>
      <View style={styles.priced}>
        <View style={styles.pricedWords}>
          <Text variant="heading">{offerName(offer)}</Text>
          <Hint>{simName(offer)}</Hint>
        </View>
        <View style={styles.price}>
          <Text variant="section" tone="info">
            {formatQar(offer.price_qar)}
          </Text>
          {hasSimFee(offer) && <Caption>{t('connect.plusSim', { price: formatQar(offer.sim_fee_qar) })}</Caption>}
        </View>
      </View>
      <View style={styles.stats}>
        <Stat value={formatGb(offer.data_gb)}>{perGb && t('connect.perGb', { price: formatQar(perGb) })}</Stat>
        <Stat value={formatDays(offer.validity_days)}>
          {t('connect.perDay', { price: formatQar(pricePerDay(offer)) })}
        </Stat>
      </View>
      <IconRow icon="phone-outline">
        {t('connect.minutes', { local: minutes(offer.local_minutes), abroad: minutes(offer.international_minutes) })}
      </IconRow>
      <OfferMarks offers={[offer]} today={today} />
    </>
  );
}
