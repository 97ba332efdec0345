import { fromPlane, scaleBar, toPlane } from '@visitor-companion/rules/map/view.js';
import { useEffect, useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { layout } from '#styles/layout';
import { colours, radius, shadow, size, space } from '#styles/theme';
import { OptionSheet } from '../form/SelectField';
import { Text } from '../Text';
import { Pin } from './Pin';
import { controlBoxes, LONGEST_BAR, SketchControls } from './SketchControls';
import { SketchGround } from './SketchGround';
import { countBox, useSketchLayout } from './useSketchLayout';
import { useSketchView } from './useSketchView';

/** Pixels per km at which one street is told from the next. */
const STREET_SCALE = 300;
const UNMEASURED = { width: 360, height: 240 };

/** Placed from the middle by a transform, which Arabic does not mirror as it does left and right. */
const boxAt = ({ x, y }, width, height = width) => [
  styles.placed,
  { width, height, marginStart: -width / 2, marginTop: -height / 2, transform: [{ translateX: x }, { translateY: y }] },
];

const nameOf = ({ label, title }) => (label ? `${label}. ${title}` : title);

/** The map that needs no key and no network. */
export function Sketch({ markers, lines, you, bounds, inPage, onPressMarker, onCentre }) {
  const t = useText();
  const [frame, setFrame] = useState(UNMEASURED);
  const [listed, setListed] = useState();
  const subject = [markers.length, markers[0]?.id, markers[markers.length - 1]?.id].join();
  const { handlers, ...steering } = useSketchView({ bounds, frame, inPage, subject });
  const { view, move } = steering;
  const { pins, labels, dots, here } = useSketchLayout({ markers, you, view, frame, covered: controlBoxes(frame) });
  useEffect(() => void onCentre?.(fromPlane({ x: view.x, y: view.y })), [onCentre, view.x, view.y]);
  const bar = scaleBar(view, LONGEST_BAR);

  function choose(marker) {
    setListed(undefined);
    if (onPressMarker) onPressMarker(marker);
    else move(({ scale }) => ({ ...toPlane(marker), scale: Math.max(scale, STREET_SCALE) }));
  }

  function measure({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width && height) setFrame({ width, height });
  }

  return (
    <>
      <View
        role="group"
        aria-label={t('map.sketch')}
        onLayout={measure}
        style={[styles.sketch, Platform.OS === 'web' && (inPage ? styles.dragSideways : styles.dragAnyWay)]}
        {...handlers}
      >
        <SketchGround view={view} frame={frame} gridStep={bar.pixels} lines={lines} dots={dots} you={here} />
        {labels.map(({ key, text, faint, lines: count, width, height, ...at }) => (
          <View key={key} aria-hidden style={[boxAt(at, width, height), styles.label]}>
            <Text
              variant="caption"
              soft={faint}
              centred
              numberOfLines={count}
              allowFontScaling={false}
              style={faint ? styles.faint : styles.name}
            >
              {text}
            </Text>
          </View>
        ))}
        {pins.map(({ markers: group, ...at }) => {
          const name = nameOf(group[0]);
          return (
            <Pressable
              key={group[0].id}
              role="button"
              aria-label={group.length > 1 ? t('map.andMore', { name, more: group.length - 1 }) : name}
              onPress={() => (group.length > 1 ? setListed(group) : choose(group[0]))}
              style={({ pressed }) => [boxAt(at, size.touch), pressed && layout.pressed]}
            >
              <Pin marker={group[0]} />
            </Pressable>
          );
        })}
        {here && <View accessible role="img" aria-label={t('map.you')} style={[boxAt(here, space.lg), styles.you]} />}
        {pins
          .filter((pin) => pin.markers.length > 1)
          .map((pin) => {
            const box = countBox(pin);
            return (
              <View key={pin.markers[0].id} aria-hidden style={[boxAt(box, box.width, box.height), styles.label]}>
                <Text variant="caption" colour={colours.onPrimary} allowFontScaling={false} style={styles.count}>
                  {leftToRight(`+${Math.min(pin.markers.length - 1, 99)}`)}
                </Text>
              </View>
            );
          })}
        <SketchControls {...steering} bar={bar} onList={markers.length > 1 && (() => setListed(markers))} />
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
  placed: { position: 'absolute', start: '50%', top: '50%', alignItems: 'center', justifyContent: 'center' },
  label: { pointerEvents: 'none' },
  name: { paddingHorizontal: space.xs, borderRadius: space.xs, overflow: 'hidden', backgroundColor: colours.card },
  count: {
    paddingHorizontal: 3,
    borderRadius: space.sm,
    overflow: 'hidden',
    fontSize: 10,
    lineHeight: 14,
    backgroundColor: colours.textSoft,
  },
  faint: { fontWeight: '400' },
  you: {
    pointerEvents: 'none',
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colours.card,
    backgroundColor: colours.text,
    ...shadow.raised,
  },
});
