import { useNavigation } from '@react-navigation/native';
import { isDate } from '@visitor-companion/rules/common/dates.js';
import { itemsOf, savedOf } from '@visitor-companion/rules/plan/days.js';
import { isTripDay, openingDay } from '@visitor-companion/rules/plan/trips.js';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAnimatedRef } from 'react-native-reanimated';
import { Columns } from '#components/Columns';
import { FloatingButton } from '#components/FloatingButton';
import { RecordsScreen } from '#components/RecordsScreen';
import { UrgentAlerts } from '#components/UrgentAlerts';
import { useText } from '#hooks/useText';
import { useWide } from '#hooks/useWide';
import { refreshAll } from '#services/refresh';
import { layout } from '#styles/layout';
import { useDay } from '../hooks/useDay';
import { useDayDrop } from '../hooks/useDayDrop';
import { usePlanActions } from '../hooks/usePlanActions';
import { DayEnd, DayStart } from './DayEnds';
import { DayHeader } from './DayHeader';
import { DayMap } from './DayMap';
import { DayStrip } from './DayStrip';
import { EmptyDay } from './EmptyDay';
import { OutsideTray } from './OutsideTray';
import { SavedPlaces } from './SavedPlaces';
import { StopMenu } from './StopMenu';
import { Timeline } from './Timeline';
import { TripBar } from './TripBar';

export function TripPlan({ trip, trips, items: allItems, wantedDay, today }) {
  const t = useText();
  const navigation = useNavigation();
  const wide = useWide();
  const day = isDate(wantedDay) && isTripDay(trip, wantedDay) ? wantedDay : openingDay(trip, today);
  const items = useMemo(() => itemsOf(allItems, trip.id), [allItems, trip.id]);
  const { setting, stops, rows } = useDay({ trip, items, day });
  const actions = usePlanActions(trip.id);
  const [drop, hoveredDay] = useDayDrop();
  const [showMap, setShowMap] = useState(false);
  const [menuId, setMenuId] = useState();
  const menuItem = menuId && allItems.find(({ id }) => id === menuId);
  const scrollRef = useAnimatedRef();
  const chooseDay = useCallback((next) => navigation.setParams({ tripId: trip.id, day: next }), [navigation, trip.id]);
  useEffect(() => void scrollRef.current?.scrollTo({ y: 0, animated: false }), [day, scrollRef]);

  const top = (
    <View style={layout.bar}>
      <TripBar trip={trip} trips={trips} />
      <DayStrip
        trip={trip}
        items={items}
        day={day}
        today={today}
        hoveredDay={hoveredDay}
        drop={drop}
        onChoose={chooseDay}
      />
    </View>
  );
  const add = (
    <FloatingButton icon="plus" onPress={() => navigation.navigate('PlanItemForm', { tripId: trip.id, day })}>
      {t('plan.add')}
    </FloatingButton>
  );
  const map = <DayMap rows={rows} start={setting.frame.start.place} tall={wide} onPressStop={setMenuId} />;
  const timeline = (
    <>
      <OutsideTray trip={trip} items={items} actions={actions} onMenu={setMenuId} />
      <DayHeader
        trip={trip}
        setting={setting}
        stops={stops}
        actions={actions}
        showMap={showMap}
        onShowMap={wide ? undefined : setShowMap}
      />
      {showMap && !wide && map}
      <DayStart trip={trip} day={day} />
      {rows.length ? (
        <Timeline
          key={day}
          day={day}
          rows={rows}
          actions={actions}
          drop={drop}
          scrollRef={scrollRef}
          onMenu={setMenuId}
        />
      ) : (
        <EmptyDay
          trip={trip}
          setting={setting}
          today={today}
          items={items}
          onAdd={(places) => actions.addPlaces(day, places)}
        />
      )}
      <DayEnd trip={trip} day={day} stops={stops} />
      <SavedPlaces saved={savedOf(allItems, trip.id)} day={day} actions={actions} onMenu={setMenuId} />
    </>
  );

  return (
    <GestureHandlerRootView style={layout.fill}>
      <RecordsScreen collection="trips" wide top={top} floating={add} scrollRef={scrollRef} onRefresh={refreshAll}>
        <UrgentAlerts />
        <Columns pinned lead={timeline}>
          {wide && map}
        </Columns>
      </RecordsScreen>
      {menuItem && <StopMenu item={menuItem} trip={trip} items={items} actions={actions} onClose={() => setMenuId()} />}
    </GestureHandlerRootView>
  );
}
