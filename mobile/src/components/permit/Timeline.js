import { ANSWER_FIELDS } from '@visitor-companion/rules/permit/answers.js';
import { eventKind } from '@visitor-companion/rules/permit/corrections.js';
import { splitPath, travellersOf } from '@visitor-companion/rules/permit/travellers.js';
import { StyleSheet, View } from 'react-native';
import { useText } from '#hooks/useText';
import { formatInstant } from '#i18n/format';
import { colours, size, space } from '#styles/theme';
import { IconCircle } from '../Icon';
import { Hint, Text } from '../Text';
import { answerText } from './Answers';
import { STATE_LOOKS } from './StateChip';
import { eventTitle, pathLabel } from './words';

const LOOKS = {
  ...STATE_LOOKS,
  granted: STATE_LOOKS.approved,
  refused: STATE_LOOKS.rejected,
  replaced: { tone: 'success', icon: 'file-replace-outline' },
  question: { tone: 'warning', icon: 'help-circle-outline' },
  correction: { tone: 'info', icon: 'pencil-outline' },
};
const TO_COME = { tone: 'neutral', icon: 'dots-horizontal' };
const STILL_AHEAD = { submitted: ['review', 'decision'], under_review: ['decision'] };

function Entry({ look, title, note, lines = [], last }) {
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
        <Hint>{note}</Hint>
        {lines.map((line, index) => (
          <Text key={index} variant="small" selectable>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** An application's events, oldest first, and then the stages still ahead. An editor's copy names who acted. */
export function Timeline({ application }) {
  const t = useText();
  const { state, events = [] } = application;
  const travellers = travellersOf(application);

  function changeText({ field: path, from, to }) {
    const { field } = splitPath(path);
    const [was, now] = [from, to].map((value) => answerText({ [field]: value }, field));
    const change = ANSWER_FIELDS.includes(field)
      ? t('family.changed', { was, now })
      : t(from ? 'attach.replaced' : 'attach.done');
    return `${pathLabel(travellers, path)}: ${change}`;
  }
  const past = events.map((event) => ({
    key: event.id,
    look: LOOKS[eventKind(event)],
    title: eventTitle(application, event),
    note: [formatInstant(event.at), event.editor_email].filter(Boolean).join(' · '),
    lines: [
      event.fields?.map((path) => pathLabel(travellers, path)).join(t('family.comma')),
      ...(event.changes?.map(changeText) ?? []),
      event.text ?? event.note,
    ].filter(Boolean),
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
