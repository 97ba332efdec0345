import { addressOf, currentStay } from '@visitor-companion/rules/plan/bookings.js';
import { useEffect, useEffectEvent } from 'react';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { Button } from '../Button';

/**
 * The address of the visitor's first stay on or after `from`. It fills an empty `value` by itself if the stay begins
 * by `to`, and is otherwise offered. A field that the visitor then clears stays clear.
 */
export function StayOffer({ from, to, value, onTake }) {
  const t = useText();
  const stay = currentStay(useRecords('stays').items, from);
  const certain = stay?.check_in <= to && addressOf(stay);
  const fill = useEffectEvent(() => certain && !value && onTake(certain));
  useEffect(() => void fill(), [certain]);
  if (!stay || addressOf(stay) === value) return null;
  return (
    <Button kind="secondary" icon="bed-outline" onPress={() => onTake(addressOf(stay))}>
      {t('bookings.stay.useAddress', { name: localised(stay, 'name') })}
    </Button>
  );
}
