import { scaleBar, SCALES, zoomed } from '@visitor-companion/rules/map/view.js';
import { memo } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { useText } from '#hooks/useText';
import { colours, radius, shadow, size, space, type } from '#styles/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { HALO } from './Placed';

export const LONGEST_BAR = 88;
const COLUMN = size.touch + space.sm;
const CREDIT_WIDTH = 170;

/** The boxes that the controls cover, in pixels from the middle of the frame. */
export function controlBoxes(frame) {
  const end = I18nManager.isRTL ? -1 : 1;
  const corner = (across, down, width, height) => ({
    x: (across * (frame.width - width)) / 2,
    y: (down * (frame.height - height)) / 2,
    width,
    height,
  });
  return [
    corner(end, -1, COLUMN, COLUMN + size.touch * 2),
    corner(-end, -1, COLUMN, COLUMN),
    corner(-end, 1, LONGEST_BAR + size.iconLarge, size.iconLarge),
    corner(end, 1, CREDIT_WIDTH, type.caption.lineHeight),
  ];
}

export const SketchControls = memo(function SketchControls({ scale, moved, move, reset, onList, credit }) {
  const t = useText();
  const bar = scaleBar({ scale }, LONGEST_BAR);
  const zoom = (factor) => () => move((last) => zoomed(last, factor));
  const distance = bar.metres < 1000 ? t('map.metres', bar) : t('format.km', { km: bar.metres / 1000 });
  return (
    <>
      {onList && (
        <View style={[styles.buttons, styles.list]}>
          <IconButton icon="format-list-bulleted" label={t('map.list')} onPress={onList} />
        </View>
      )}
      <View style={[styles.buttons, styles.zoom]}>
        <IconButton icon="plus" label={t('map.zoomIn')} disabled={scale >= SCALES.most} onPress={zoom(2)} />
        <IconButton icon="minus" label={t('map.zoomOut')} disabled={scale <= SCALES.least} onPress={zoom(0.5)} />
        {moved && <IconButton icon="fit-to-screen-outline" label={t('map.showAll')} onPress={reset} />}
      </View>
      <View accessible role="img" aria-label={t('map.scale', { distance })} style={styles.scale}>
        <Icon name="navigation" size={size.iconSmall} colour={colours.text} />
        <View style={[styles.bar, { width: bar.pixels }]}>
          <Text variant="caption" allowFontScaling={false} numberOfLines={1} style={styles.distance}>
            {distance}
          </Text>
        </View>
      </View>
      <Text variant="caption" allowFontScaling={false} numberOfLines={1} style={styles.credit}>
        {credit}
      </Text>
    </>
  );
});

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    top: space.sm,
    borderRadius: radius.card,
    backgroundColor: colours.card,
    ...shadow.card,
  },
  list: { start: space.sm },
  zoom: { end: space.sm },
  scale: {
    position: 'absolute',
    start: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
  },
  bar: { height: space.xs + 2, borderWidth: 1.5, borderTopWidth: 0, borderColor: colours.text },
  distance: { ...HALO, position: 'absolute', start: space.xs, bottom: 2, width: LONGEST_BAR },
  credit: { ...HALO, position: 'absolute', end: space.sm, bottom: 2, maxWidth: CREDIT_WIDTH, fontSize: 10 },
});
