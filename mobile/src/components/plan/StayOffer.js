import { addressOf, currentStay } from '@visitor-companion/rules/plan/bookings.js';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { Button } from '../Button';

/** Offers the address of the visitor's first stay on or after `from`, unless `value` is that already. */
export function StayOffer({ from, value, onTake }) {
  const t = useText();
  const stay = currentStay(useRecords('stays').items, from);
  if (!stay || addressOf(stay) === value) return null;
  return (
    <Button kind="secondary" icon="bed-outline" onPress={() => onTake(addressOf(stay))}>
      {t('bookings.stay.useAddress', { name: localised(stay, 'name') })}
    </Button>
  );
}
