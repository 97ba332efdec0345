import { useNavigation } from '@react-navigation/native';
import { summariseBundle } from '@visitor-companion/rules/sim/advice.js';
import { hasSimFee, toDirhams, toQar } from '@visitor-companion/rules/sim/offers.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { LinkRow } from '#components/Rows';
import { StatusChip } from '#components/StatusChip';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatDays, formatQar } from '#i18n/format';
import { formatGb, offerName, simName } from '#i18n/simOffers';
import { layout } from '#styles/layout';
import { useAddToPlan } from '../hooks/useAddToPlan';
import { styles } from '../index.styles';
import { OfferMarks } from './OfferMarks';

const lineName = ({ offer, count }) => (count > 1 ? `${offerName(offer)} × ${count}` : offerName(offer));

/** One operator's answer: the total, the packs and the reason. `cheapest` is the first bundle. */
export function BundleCard({ bundle, cheapest, need, today }) {
  const t = useText();
  const navigation = useNavigation();
  const addToPlan = useAddToPlan();
  const { days, gb, lines } = summariseBundle(bundle);
  const extra = toDirhams(bundle.total_qar) - toDirhams(cheapest.total_qar);
  const what = `${simName(bundle)}: ${lines.map(lineName).join(' + ')}`;

  const reason = t(bundle.packs.length > 1 ? 'connect.advice.severalPacks' : 'connect.advice.onePack', {
    days: formatDays(days),
    data: gb === null ? t('connect.advice.unlimitedData') : formatGb(gb),
    neededDays: formatDays(need.days),
    neededData: formatGb(need.gb),
  });

  return (
    <Card
      testID="sim-bundle"
      tone={extra ? 'neutral' : 'success'}
      actions={
        <Button
          small
          kind={bundle === cheapest ? 'primary' : 'secondary'}
          icon="calendar-plus"
          onPress={() => addToPlan({ what, qar: bundle.total_qar })}
        >
          {t('connect.addToPlan')}
        </Button>
      }
    >
      <View style={styles.priced}>
        <View style={styles.pricedWords}>
          <Text variant="heading" level={3}>
            {simName(bundle)}
          </Text>
          <StatusChip tone={extra ? 'neutral' : 'success'} icon={extra ? undefined : 'check-circle-outline'}>
            {extra ? t('connect.advice.dearer', { price: formatQar(toQar(extra)) }) : t('connect.advice.cheapest')}
          </StatusChip>
        </View>
        <Text variant="title" tone="info">
          {formatQar(bundle.total_qar)}
        </Text>
      </View>
      <View style={styles.receipt}>
        {lines.map((line) => (
          <LinkRow
            key={line.offer.id}
            title={lineName(line)}
            hint={[formatGb(line.offer.data_gb), formatDays(line.offer.validity_days), formatQar(line.qar)].join(' · ')}
            onPress={() => navigation.navigate('SimOffer', { id: line.offer.id, owned: need.owned })}
          />
        ))}
        {hasSimFee(bundle) && (
          <View style={layout.between}>
            <Text variant="small" style={layout.shrink}>
              {t('connect.advice.simFee')}
            </Text>
            <Text variant="small">{formatQar(bundle.sim_fee_qar)}</Text>
          </View>
        )}
      </View>
      <Text variant="small" soft>
        {reason}
      </Text>
      <OfferMarks offers={bundle.packs} today={today} />
    </Card>
  );
}
