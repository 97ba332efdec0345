import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { isStale } from '@visitor-companion/rules/sim/offers.js';
import { StatusChip } from '#components/StatusChip';
import { t } from '#i18n';
import { formatDays, formatQar } from '#i18n/format';
import { activeColumn, checkedColumn } from './columns';

const needsChecking = (offer) => offer.active && isStale(offer, qatarDate(new Date()));

const stateOf = (offer) =>
  needsChecking(offer) ? (
    <StatusChip tone="warning" icon="alert-outline">
      {t('editor.filters.stale')}
    </StatusChip>
  ) : (
    activeColumn.value(offer)
  );

function packOf({ kind, data_gb, validity_days }) {
  const data = data_gb === null ? t('editor.unlimited') : t('editor.gigabytes', { gb: data_gb });
  return [t(`editor.choices.${kind}`), data, formatDays(validity_days)].join(' · ');
}

export const simOffers = {
  nameOf: (offer) => [offer.operator, offer.name].filter(Boolean).join(' '),
  toneOf: (offer) => (needsChecking(offer) ? 'warning' : undefined),
  copies: true,
  dated: true,
  prices: ['price_qar', 'sim_fee_qar'],
  columns: [
    { field: 'pack', value: packOf, flex: 1.7 },
    { field: 'price_qar', value: (offer) => formatQar(offer.price_qar) },
    { ...checkedColumn, flex: 1.3 },
    { field: 'active', value: stateOf, flex: 1.1 },
  ],
  groups: {
    about: [['operator', 'name'], ['kind'], ['active']],
    pack: [
      ['data_gb', 'validity_days'],
      ['local_minutes', 'international_minutes'],
      ['price_qar', 'sim_fee_qar'],
    ],
    buying: [['where_to_buy', 'where_to_buy_ar'], ['url'], ['abroad_only'], ['place_ids']],
  },
};
