// SIM offers in words, for Connect, the expense form and the reminder.
import { t } from './index';

/** "Ooredoo eSIM", for an offer or a bundle. */
export const simName = ({ operator, kind }) => t(`connect.simOf.${kind}`, { operator });

/** Null is unlimited. */
export const formatGb = (gb) => (typeof gb === 'number' ? t('connect.gb', { gb }) : t('connect.unlimited'));

export const offerName = (offer) => offer.name || formatGb(offer.data_gb);
export const fullOfferName = (offer) =>
  offerName(offer).includes(offer.operator) ? offerName(offer) : `${offer.operator} ${offerName(offer)}`;
