import { APIProvider, Map, Marker, Polyline, useMap } from '@vis.gl/react-google-maps';
import { useEffect } from 'react';
import { useText } from '#hooks/useText';
import { i18n } from '#i18n';
import { colours, size, space } from '#styles/theme';
import { inkOn, PIN } from './Pin';

const disc = (fillColor, width) => ({
  path: 'M-1 0a1 1 0 1 0 2 0a1 1 0 1 0-2 0',
  scale: width / 2,
  fillColor,
  fillOpacity: 1,
  strokeColor: colours.card,
  strokeWeight: 2,
});

function KeepInView({ south, north, west, east }) {
  const map = useMap();
  useEffect(() => void map?.fitBounds({ south, north, west, east }, space.xxxl), [map, south, north, west, east]);
  return null;
}

export default function GoogleMap({ markers, lines, you, bounds, inPage, onPressMarker, onCentre, onLoad, onFail }) {
  const t = useText();
  useEffect(() => {
    // Google reports a refused key through this global alone.
    window.gm_authFailure = onFail;
  }, [onFail]);

  return (
    <APIProvider apiKey={process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY_WEB} language={i18n.language} onError={onFail}>
      <Map
        defaultBounds={bounds}
        disableDefaultUI
        zoomControl
        scaleControl
        clickableIcons={false}
        gestureHandling={inPage ? 'cooperative' : 'greedy'}
        onCenterChanged={({ detail }) => onCentre?.(detail.center)}
        onTilesLoaded={onLoad}
      >
        <KeepInView {...bounds} />
        {lines.map(({ points, colour = colours.primary }, index) => (
          <Polyline key={index} path={points} strokeColor={colour} strokeWeight={size.stripe} />
        ))}
        {markers.map((marker) => {
          const { id, lat, lng, title, label, colour = colours.primary } = marker;
          return (
            <Marker
              key={id}
              position={{ lat, lng }}
              title={title}
              icon={disc(colour, PIN)}
              label={label ? { text: String(label), color: inkOn(colour) } : undefined}
              onClick={() => onPressMarker?.(marker)}
            />
          );
        })}
        {you && (
          <Marker position={{ lat: you.lat, lng: you.lng }} title={t('map.you')} icon={disc(colours.text, space.lg)} />
        )}
      </Map>
    </APIProvider>
  );
}
