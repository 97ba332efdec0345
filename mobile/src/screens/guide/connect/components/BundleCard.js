import { useNavigation } from '@react-navigation/native';
import { summariseBundle } from '@visitor-companion/rules/sim/advice.js';
import { hasSimFee, MINUTES } from '@visitor-companion/rules/sim/offers.js';
import { gapBetween } from '@visitor-companion/rules/sim/reasons.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { LinkRow } from '#components/Rows';
import { Hint, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatDays, formatQar } from '#i18n/format';
import { formatGb, simName } from '#i18n/simOffers';
import { layout } from '#styles/layout';
import { useAddToPlan } from '../hooks/useAddToPlan';
import { styles } from '../index.styles';
import { bundleData, bundleName, lineName } from '../words';
import { OfferMarks, PriceSources } from './OfferMarks';
import { Priced } from './Priced';

/** One operator's answer: the total, the packs and the reason. `cheapest` is the first bundle. */
export function BundleCard({ bundle, cheapest, need, today, children }) {
  const t = useText();
  const navigation = useNavigation();
  const addToPlan = useAddToPlan();
  const { days, gb, lines, local_minutes, international_minutes } = summariseBundle(bundle);
  const extra = bundle.total_qar !== cheapest.total_qar && gapBetween(bundle.total_qar, cheapest.total_qar);

  const reason = t(bundle.packs.length > 1 ? 'connect.advice.severalPacks' : 'connect.advice.onePack', {
    days: formatDays(days),
    data: bundleData(gb),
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
          onPress={() => addToPlan({ what: bundleName(bundle), qar: bundle.total_qar, offer: bundle.packs[0] })}
        >
          {t('connect.addToPlan')}
        </Button>
      }
    >
      <Priced title={simName(bundle)} total={bundle.total_qar} extra={extra} unproven={bundle.unproven} />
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
      <Hint>{reason}</Hint>
      {MINUTES.some((field) => need[field]) && (
        <Hint>{t('connect.minutes', { local: local_minutes, abroad: international_minutes })}</Hint>
      )}
      {children}
      <PriceSources offers={bundle.packs} />
      <OfferMarks offers={bundle.packs} today={today} />
    </Card>
  );
}
