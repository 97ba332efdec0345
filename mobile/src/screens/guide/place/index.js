import { distanceKm, isInQatar } from '@visitor-companion/rules/common/geo.js';
import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Columns } from '#components/Columns';
import { Notice } from '#components/Notice';
import { NotInGuide } from '#components/places/NotInGuide';
import { PlaceChips } from '#components/places/PlaceRow';
import { SaveButton } from '#components/plan/SaveButton';
import { Screen } from '#components/Screen';
import { Caption, Text } from '#components/Text';
import { useLocation } from '#hooks/useLocation';
import { useNow } from '#hooks/useNow';
import { usePlaces } from '#hooks/usePlaces';
import { useText } from '#hooks/useText';
import { formatDate, formatKm, formatMinutes, localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { BookButton, Contacts } from './components/Contacts';
import { Photos } from './components/Photos';
import { WeekHours } from './components/WeekHours';
import { styles } from './index.styles';

function Details({ place, navigation }) {
  const t = useText();
  const now = useNow();
  const { fix } = useLocation();
  const name = localised(place, 'name');
  const otherName = name === place.name_en ? place.name_ar : place.name_en;
  const description = localised(place, 'description');
  const destination = { lat: place.lat, lng: place.lng, name };
  const retired = place.active === false;
  const kind = t(`subcategories.${place.subcategory}`);
  useLayoutEffect(() => navigation.setOptions({ title: kind }), [navigation, kind]);

  const footer = (
    <View style={layout.wrap}>
      <Button icon="directions" style={layout.half} onPress={() => navigation.navigate('Route', destination)}>
        {t('common.directions')}
      </Button>
      {!place.no_road && (
        <Button
          kind="secondary"
          icon="taxi"
          style={layout.half}
          onPress={() => navigation.navigate('Ride', destination)}
        >
          {t('sections.ride')}
        </Button>
      )}
    </View>
  );

  return (
    <Screen wide footer={footer}>
      <Columns lead={<Photos place={place} />}>
        <View style={styles.title}>
          <Text variant="title" level={2} selectable>
            {name}
          </Text>
          {otherName && otherName !== name ? (
            <Text soft selectable>
              {otherName}
            </Text>
          ) : null}
          {fix && isInQatar(fix) && (
            <Text variant="label" tone="info">
              {t('places.away', { distance: formatKm(distanceKm(fix, place)) })}
            </Text>
          )}
        </View>
        {retired ? <Notice tone="warning">{t('places.retired')}</Notice> : <PlaceChips place={place} at={now} />}
        {description ? <Text>{description}</Text> : null}
        {place.visit_minutes ? (
          <Text soft>{t('places.usualVisit', { length: formatMinutes(place.visit_minutes) })}</Text>
        ) : null}
        {!retired && (
          <>
            <BookButton place={place} />
            <Button
              kind="tonal"
              icon="calendar-plus"
              onPress={() => navigation.navigate('PlanItemForm', { placeId: place.id })}
            >
              {t('places.addToPlan')}
            </Button>
            <SaveButton place={place} />
            <WeekHours place={place} at={now} />
          </>
        )}
        <Contacts place={place} />
        {place.approximate ? <Notice tone="warning">{t('places.approximateHint')}</Notice> : null}
        {place.source ? <Caption>{t('places.source', { source: place.source })}</Caption> : null}
        {place.checked_on ? <Caption>{t('places.checkedOn', { date: formatDate(place.checked_on) })}</Caption> : null}
      </Columns>
    </Screen>
  );
}

export default function Place({ route, navigation }) {
  const { byId, loading } = usePlaces();
  const place = byId.get(route.params?.id);
  if (loading) return <Screen loading />;
  return place ? <Details key={place.id} place={place} navigation={navigation} /> : <NotInGuide />;
}
