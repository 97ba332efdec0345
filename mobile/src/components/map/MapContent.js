import { scaleBar } from '@visitor-companion/rules/map/view.js';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { layout } from '#styles/layout';
import { colours, radius, shadow, size, space } from '#styles/theme';
import { Text } from '../Text';
import { Marks } from './Marks';
import { Pin } from './Pin';
import { boxAt, Name } from './Placed';
import { controlBoxes, LONGEST_BAR } from './SketchControls';
import { SketchGround } from './SketchGround';
import { StreetMap } from './streets/StreetMap';
import { countBox, useSketchLayout } from './useSketchLayout';
import { SLIDE } from './useSketchView';

export const nameOf = ({ label, title }) => (label ? `${label}. ${title}` : title);

/** All that moves with the ground, laid out for one view. It is drawn beyond the frame, as far as it may slide. */
export const MapContent = memo(function MapContent({ streets, markers, lines, you, view, frame, onPressPin }) {
  const t = useText();
  const covered = controlBoxes(frame);
  const hasStreets = Boolean(streets);
  const { pins, labels, taken, dots, here } = useSketchLayout({ markers, you, view, frame, covered, hasStreets });
  const drawn = { width: frame.width + 2 * SLIDE, height: frame.height + 2 * SLIDE };
  const marks = <Marks view={view} frame={drawn} lines={lines} dots={dots} you={here} />;

  return (
    <>
      {streets ? (
        <StreetMap streets={streets} view={view} frame={frame} drawn={drawn} taken={taken} hasRoute={lines.length > 0}>
          {marks}
        </StreetMap>
      ) : (
        <>
          <SketchGround view={view} frame={drawn} gridStep={scaleBar(view, LONGEST_BAR).pixels} />
          {marks}
        </>
      )}
      {labels.map(({ key, faint, ...label }) => (
        <Name key={key} {...label} kind={faint ? 'landmark' : 'pin'} />
      ))}
      {pins.map(({ markers: group, ...at }) => {
        const name = nameOf(group[0]);
        return (
          <Pressable
            key={group[0].id}
            role="button"
            aria-label={group.length > 1 ? t('map.andMore', { name, more: group.length - 1 }) : name}
            onPress={() => onPressPin(group)}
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
    </>
  );
});

const styles = StyleSheet.create({
  label: { pointerEvents: 'none' },
  count: {
    paddingHorizontal: 3,
    borderRadius: space.sm,
    overflow: 'hidden',
    fontSize: 10,
    lineHeight: 14,
    backgroundColor: colours.textSoft,
  },
  you: {
    pointerEvents: 'none',
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colours.card,
    backgroundColor: colours.text,
    ...shadow.raised,
  },
});
