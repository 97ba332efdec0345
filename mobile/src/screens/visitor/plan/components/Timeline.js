import { memo, useCallback, useState } from 'react';
import { I18nManager, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Caption } from '#components/Text';
import { useText } from '#hooks/useText';
import { toastFailure } from '#services/feedback';
import { space } from '#styles/theme';
import { HOLD_MS } from './StopCard';
import { TimelineRow } from './TimelineRow';

/** A stop lifts only after it is held still, so that a swipe across it scrolls. */
export const Timeline = memo(function Timeline({ day, rows, actions, drop, scrollRef, onMenu }) {
  const t = useText();
  const [failures, setFailures] = useState(0);
  const count = rows.length;
  const renderRow = useCallback(
    ({ item, index }) => (
      <View dir={I18nManager.isRTL ? 'rtl' : 'ltr'}>
        <TimelineRow {...item} first={index === 0} last={index === count - 1} actions={actions} onMenu={onMenu} />
      </View>
    ),
    [actions, count, onMenu],
  );

  async function save({ key, fromIndex, toIndex, indexToKey }) {
    const otherDay = drop.end();
    try {
      if (otherDay) await actions.moveToDay(key, otherDay);
      else if (fromIndex !== toIndex) await actions.order(day, [...indexToKey]);
    } catch (error) {
      toastFailure(error);
      // The list keeps its own order, which must not outlive a save that failed.
      setFailures(failures + 1);
    }
  }

  return (
    <>
      {/* The list parks a new row at `left: 9999`. In Arabic the web mirrors that to a `right` that is never undone. */}
      <View dir="ltr">
        <Sortable.Grid
          key={failures}
          data={rows}
          renderItem={renderRow}
          customHandle
          hapticsEnabled
          scrollableRef={scrollRef}
          dragActivationDelay={HOLD_MS}
          dragActivationFailOffset={space.sm}
          enableActiveItemSnap={false}
          activeItemScale={1.02}
          activeItemShadowOpacity={0}
          inactiveItemOpacity={1}
          overDrag="vertical"
          itemsLayoutTransitionMode="reorder"
          onDragStart={() => drop.start(day)}
          onDragMove={({ touchData }) => drop.move(touchData)}
          onDragEnd={(result) => void save(result)}
        />
      </View>
      <Caption centred>{t('plan.dragHint')}</Caption>
    </>
  );
});
