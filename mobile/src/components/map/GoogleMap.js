import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { colours, size } from '#styles/theme';
import { Pin } from './Pin';

const ROOM_AROUND = 1.3;
const MIDDLE = { x: 0.5, y: 0.5 };
const coordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export default function GoogleMap({ markers, lines, you, bounds, onPressMarker, onCentre, onLoad }) {
  const map = useRef();
  const { south, north, west, east } = bounds;
  const region = useMemo(
    () => ({
      ...coordinate({ lat: (south + north) / 2, lng: (west + east) / 2 }),
      latitudeDelta: (north - south) * ROOM_AROUND,
      longitudeDelta: (east - west) * ROOM_AROUND,
    }),
    [south, north, west, east],
  );
  useEffect(() => void map.current?.animateToRegion(region), [region]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      showsUserLocation={Boolean(you)}
      toolbarEnabled={false}
      onRegionChangeComplete={({ latitude, longitude }) => onCentre?.({ lat: latitude, lng: longitude })}
      onMapLoaded={onLoad}
      style={StyleSheet.absoluteFill}
    >
      {lines.map(({ points, colour = colours.primary }, index) => (
        <Polyline key={index} coordinates={points.map(coordinate)} strokeColor={colour} strokeWidth={size.stripe} />
      ))}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={coordinate(marker)}
          title={marker.title}
          pinColor={marker.colour ?? colours.primary}
          anchor={marker.label ? MIDDLE : undefined}
          onPress={() => onPressMarker?.(marker)}
        >
          {marker.label ? <Pin marker={marker} /> : null}
        </Marker>
      ))}
    </MapView>
  );
}
