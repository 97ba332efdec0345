import { hasPosition } from '@visitor-companion/rules/map/view.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { MapPanel } from '#components/map/MapPanel';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { Text } from '#components/Text';
import { useLocation } from '#hooks/useLocation';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';

/** One point on the whole screen, with the ways to get there. */
export default function PointMap({ navigation, route }) {
  const t = useText();
  const { fix } = useLocation();
  const { lat, lng, name = t('map.point') } = route.params ?? {};
  const point = { lat, lng, name };

  if (!hasPosition(point) || Math.abs(lat) > 90 || Math.abs(lng) > 180)
    return (
      <Screen>
        <EmptyState
          icon="map-marker-off"
          title={t('map.noPoint')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      </Screen>
    );

  const footer = (
    <>
      <Text variant="heading" level={2}>
        {name}
      </Text>
      <View style={layout.wrap}>
        <Button icon="directions" style={layout.half} onPress={() => navigation.navigate('Route', point)}>
          {t('common.directions')}
        </Button>
        <Button kind="secondary" icon="taxi" style={layout.half} onPress={() => navigation.navigate('Ride', point)}>
          {t('map.ride')}
        </Button>
      </View>
    </>
  );
  return (
    <Screen fixed footer={footer}>
      <MapPanel markers={[{ id: `${lat},${lng}`, lat, lng, title: name }]} you={fix} />
    </Screen>
  );
}
