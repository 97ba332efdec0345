import { boundsOf, fromPlane, toFrame, toPlane } from '@visitor-companion/rules/map/view.js';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStreets } from '#hooks/useStreets';
import { useText } from '#hooks/useText';
import { colours } from '#styles/theme';
import { OptionSheet } from '../form/SelectField';
import { MapContent, nameOf } from './MapContent';
import { OWN_LAYER } from './Placed';
import { SketchControls } from './SketchControls';
import { useSketchView } from './useSketchView';

/** Pixels per km at which one street is told from the next. */
const STREET_SCALE = 300;
const UNMEASURED = { width: 360, height: 240 };

/** The map that needs no key and no network. It has streets where the device has the pack. */
export default function Sketch({ markers, lines, you, around, inPage, onPressMarker, onCentre }) {
  const t = useText();
  const [frame, setFrame] = useState(UNMEASURED);
  const [listed, setListed] = useState();
  const streets = useStreets();
  const bounds = useMemo(
    () => boundsOf({ markers: around ? [around] : markers, lines, you, hasStreets: Boolean(streets) }),
    [around, markers, lines, you, streets],
  );
  const subject = [markers.length, markers[0]?.id, markers[markers.length - 1]?.id].join();
  const { handlers, view, laid, ...steering } = useSketchView({ bounds, frame, inPage, subject });
  const { move } = steering;
  useEffect(() => void onCentre?.(fromPlane({ x: view.x, y: view.y })), [onCentre, view.x, view.y]);

  function choose(marker) {
    setListed(undefined);
    if (onPressMarker) onPressMarker(marker);
    else move(({ scale }) => ({ ...toPlane(marker), scale: Math.max(scale, STREET_SCALE) }));
  }

  // The content and controls are spared every frame of a drag only while their props stay the same.
  const latestChoose = useRef();
  useEffect(() => void (latestChoose.current = choose));
  const pressPin = useCallback((group) => (group.length > 1 ? setListed(group) : latestChoose.current(group[0])), []);
  const list = useCallback(() => setListed(markers), [markers]);

  function measure({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width && height) setFrame({ width, height });
  }

  const slid = toFrame(view, laid);
  const transform = [{ translateX: slid.x }, { translateY: slid.y }, { scale: view.scale / laid.scale }];
  return (
    <>
      <View
        role="group"
        aria-label={t(streets ? 'map.streets' : 'map.sketch')}
        onLayout={measure}
        style={[styles.sketch, Platform.OS === 'web' && (inPage ? styles.dragSideways : styles.dragAnyWay)]}
        {...handlers}
      >
        <View style={[styles.content, { transform }]}>
          <MapContent
            streets={frame === UNMEASURED ? null : streets}
            markers={markers}
            lines={lines}
            you={you}
            view={laid}
            frame={frame}
            onPressPin={pressPin}
          />
        </View>
        <SketchControls
          {...steering}
          scale={view.scale}
          credit={t(streets ? 'map.streetsCredit' : 'map.credit')}
          onList={markers.length > 1 && list}
        />
      </View>
      {listed && (
        <OptionSheet
          title={t('map.list')}
          options={listed.map((marker, index) => ({ value: index, label: nameOf(marker) }))}
          onPick={(index) => choose(listed[index])}
          onClose={() => setListed(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sketch: { flex: 1, overflow: 'hidden', backgroundColor: colours.card, userSelect: 'none' },
  dragSideways: { touchAction: 'pan-y', cursor: 'grab' },
  dragAnyWay: { touchAction: 'none', cursor: 'grab' },
  content: { flex: 1, ...OWN_LAYER },
});
