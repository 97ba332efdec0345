import { StyleSheet, View } from 'react-native';
import { useText } from '#hooks/useText';
import { formatInstant } from '#i18n/format';
import { colours, size, space } from '#styles/theme';
import { IconCircle } from '../Icon';
import { Text } from '../Text';
import { STATE_LOOKS } from './StateChip';

const REPLACED = { tone: 'success', icon: 'file-replace-outline' };
const TO_COME = { tone: 'neutral', icon: 'dots-horizontal' };
const STILL_AHEAD = { submitted: ['review', 'decision'], under_review: ['decision'] };

function Entry({ look, title, note, last }) {
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <IconCircle name={look.icon} tone={look.tone} size={size.iconLarge} />
        {!last && <View style={styles.line} />}
      </View>
      <View style={[styles.words, !last && styles.spaced]}>
        <Text variant="strong" soft={look === TO_COME}>
          {title}
        </Text>
        <Text variant="small" soft>
          {note}
        </Text>
      </View>
    </View>
  );
}

/** An application's events, oldest first, and then the stages still ahead. An editor's copy names who acted. */
export function Timeline({ application: { state, events = [] } }) {
  const t = useText();
  const past = events.map(({ id, from_state: from, to_state: to, at, editor_email: editor }) => ({
    key: id,
    look: from === to ? REPLACED : STATE_LOOKS[to],
    title: t(`permit.events.${from === to ? 'replaced' : to}`),
    note: [formatInstant(at), editor].filter(Boolean).join(' · '),
  }));
  const ahead = (STILL_AHEAD[state] ?? []).map((stage) => ({
    key: stage,
    look: TO_COME,
    title: t(`permit.stages.${stage}`),
    note: t('permit.stillToCome'),
  }));
  return (
    <View role="list" aria-label={t('permit.timeline')}>
      {[...past, ...ahead].map(({ key, ...entry }, index, all) => (
        <Entry key={key} {...entry} last={index === all.length - 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: space.xs / 2, backgroundColor: colours.line },
  words: { flex: 1 },
  spaced: { paddingBottom: space.lg },
});
