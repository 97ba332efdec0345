import { itemsOutside, shiftToFit } from '@visitor-companion/rules/plan/days.js';
import { useState } from 'react';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { itemWords } from '#components/plan/words';
import { LinkRow } from '#components/Rows';
import { Hint, SectionHeading } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatDay } from '#i18n/format';

const AT_FIRST = 2;
const MORE_EACH_TIME = 20;

/** The items that a change of dates left behind, each still on its own day. */
export function OutsideTray({ trip, items, actions, onMenu }) {
  const t = useText();
  const [shown, setShown] = useState(AT_FIRST);
  const outside = itemsOutside(trip, items);
  if (!outside.length) return null;
  const shift = shiftToFit(trip, items);
  const more = outside.length - shown;

  const buttons = (shift !== 0 || more > 0) && (
    <>
      {shift !== 0 && (
        <Button small kind="secondary" onPress={() => actions.shift(shift, trip)}>
          {t('plan.shift.action')}
        </Button>
      )}
      {more > 0 && (
        <Button small kind="text" onPress={() => setShown(shown + MORE_EACH_TIME)}>
          {t('plan.outside.more', { more })}
        </Button>
      )}
    </>
  );
  return (
    <Card tone="warning" actions={buttons}>
      <SectionHeading variant="strong">{t('plan.outside.title')}</SectionHeading>
      <Hint>{t('plan.outside.hint')}</Hint>
      {outside.slice(0, shown).map((item) => (
        <LinkRow
          key={item.id}
          title={itemWords(item).title}
          hint={[formatDay(item.day), item.time].filter(Boolean).join(' · ')}
          onPress={() => onMenu(item.id)}
        />
      ))}
    </Card>
  );
}
