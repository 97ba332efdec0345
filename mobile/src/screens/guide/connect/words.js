import { summariseBundle } from '@visitor-companion/rules/sim/advice.js';
import { t } from '#i18n';
import { formatGb, offerName, simName } from '#i18n/simOffers';

export const lineName = ({ offer, count }) => (count > 1 ? `${offerName(offer)} × ${count}` : offerName(offer));

/** "Ooredoo SIM: Pro + Go × 2" */
export const bundleName = (bundle) => `${simName(bundle)}: ${summariseBundle(bundle).lines.map(lineName).join(' + ')}`;

export const bundleData = (gb) => (gb === null ? t('connect.advice.unlimitedData') : formatGb(gb));
