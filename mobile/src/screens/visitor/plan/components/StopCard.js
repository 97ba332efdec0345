import { memo } from 'react';
import { Pressable, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { IconButton } from '#components/IconButton';
import { PlaceBadge } from '#components/places/PlaceBadge';
import { Tick } from '#components/plan/Tick';
import { WarningNotice } from '#components/plan/WarningNotice';
import { StatusChip, SyncMark } from '#components/StatusChip';
import { Caption, Hint, Text } from '#components/Text';
import { useLargeText } from '#hooks/useLargeText';
import { useText } from '#hooks/useText';
import { formatMinutes } from '#i18n/format';
import { layout } from '#styles/layout';
import { colours, size, tones } from '#styles/theme';
import { styles } from '../index.styles';

export const HOLD_MS = 250;

/** Having a long-press handler is what stops a drag from ending in a press. */
const lifted = () => {};

function toneOf({ place, done, refused, warnings }) {
  if (refused) return 'danger';
  if (done) return 'success';
  if (warnings.length) return 'warning';
  return place ? 'info' : 'neutral';
}

export const StopCard = memo(function StopCard({ card, actions, onMenu }) {
  const t = useText();
  const largeText = useLargeText();
  const { id, day, title, detail, time, stay, fixed, done, begun, place, retired, refused, author, warnings } = card;
  const when = [time, stay && formatMinutes(stay), fixed && t('days.fixed')].filter(Boolean).join(' · ');
  return (
    <View style={[styles.stop, { borderStartColor: tones[toneOf(card)].solid }]}>
      <View style={styles.stopHead}>
        <View style={layout.fill}>
          <Sortable.Handle>
            <Pressable
              role="button"
              onPress={() => actions.edit(id)}
              onLongPress={lifted}
              delayLongPress={HOLD_MS}
              style={({ pressed }) => [styles.stopWords, pressed && layout.pressed]}
            >
              {place && !largeText && <PlaceBadge place={place} size={size.touch} />}
              <View style={styles.stopText}>
                {when ? (
                  <Text variant="label" tone="info">
                    {when}
                  </Text>
                ) : null}
                <Text testID="stop-title" variant="strong" soft={done} numberOfLines={3}>
                  {title}
                </Text>
                {detail ? <Hint numberOfLines={3}>{detail}</Hint> : null}
                {author && <Caption>{author}</Caption>}
              </View>
            </Pressable>
          </Sortable.Handle>
        </View>
        {(begun || done) && <Tick name={title} done={done} onChange={(next) => actions.tick(id, next)} />}
        <IconButton
          icon="dots-vertical"
          colour={colours.textSoft}
          label={t('plan.menu.open', { name: title })}
          onPress={() => onMenu(id)}
        />
      </View>
      {(retired || refused || warnings.length > 0) && (
        <View style={styles.stopFoot}>
          {retired && <StatusChip icon="map-marker-off-outline">{t('plan.retired')}</StatusChip>}
          <SyncMark record={{ refused }} />
          {warnings.map((warning) => (
            <WarningNotice key={warning.kind} warning={warning} day={day} onFix={(fix) => actions.fix(id, fix)} />
          ))}
        </View>
      )}
    </View>
  );
});
