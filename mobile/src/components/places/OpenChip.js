import { holidayInDoubt } from '@visitor-companion/rules/calendar/holidays.js';
import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { openStatus } from '@visitor-companion/rules/places/hours.js';
import { useGuide } from '#hooks/useGuide';
import { useNow } from '#hooks/useNow';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { StatusChip } from '../StatusChip';
import { Caption } from '../Text';

const LOOKS = {
  open: { tone: 'success', icon: 'clock-check-outline' },
  closed: { tone: 'danger', icon: 'clock-remove-outline' },
};

function ChipAt({ place, at }) {
  const t = useText();
  const { state, opens, closes } = openStatus(place, at);
  const doubt = holidayInDoubt(place, qatarDate(at), useGuide('holidays').items);
  function words() {
    if (place.open_24_7) return t('places.alwaysOpen');
    if (closes) return t('places.openUntil', { time: closes });
    return opens ? t('places.opensAt', { time: opens }) : t(`places.states.${state}`);
  }
  if (state === 'unknown') return <Caption>{words()}</Caption>;
  if (doubt)
    return (
      <StatusChip tone="warning" icon="clock-alert-outline">
        {t('places.mayDiffer', { hours: words(), holiday: localised(doubt, 'name') })}
      </StatusChip>
    );
  return <StatusChip {...LOOKS[state]}>{words()}</StatusChip>;
}

const ChipNow = ({ place }) => <ChipAt place={place} at={useNow()} />;

/** Whether a place is open `at` a Date. Without one it follows the clock. */
export const OpenChip = ({ place, at }) => (at ? <ChipAt place={place} at={at} /> : <ChipNow place={place} />);
