import { Pressable, StyleSheet, View } from 'react-native';
import { useText } from '#hooks/useText';
import { useWide } from '#hooks/useWide';
import { layout } from '#styles/layout';
import { colours, radius, shadow, size, space } from '#styles/theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Caption, Hint, Text } from '../Text';
import { HintedButton } from './HintedButton';
import { TickBox } from './TickBox';

const MOST_LINES = 4;

const Value = ({ children }) =>
  children && typeof children === 'object' ? (
    children
  ) : (
    <Text variant="small" numberOfLines={MOST_LINES}>
      {children ?? '–'}
    </Text>
  );

const Name = ({ linked, children }) => (
  <Text variant={linked ? 'label' : 'strong'} colour={linked ? colours.accent : undefined}>
    {children}
  </Text>
);

const widthOf = ({ flex = 1 }) => [styles.cell, { flex }];

function Tick({ item, name, selection }) {
  const t = useText();
  if (!selection.offers(item)) return null;
  return (
    <TickBox ticked={selection.has(item)} label={t('desk.select', { name })} onPress={() => selection.toggle(item)} />
  );
}

function TableRow({ item, columns: [first, ...others], actions, actionsStyle, selection, onOpen }) {
  const name = first.value(item);
  return (
    <View role="row" style={[styles.row, styles.ruled]}>
      {selection && (
        <View role="cell" style={styles.tick}>
          <Tick {...{ item, name, selection }} />
        </View>
      )}
      <View role="cell" style={widthOf(first)}>
        {onOpen ? (
          <Pressable
            role="button"
            onPress={() => onOpen(item)}
            style={({ pressed }) => [styles.opener, pressed && layout.pressed]}
          >
            <Name linked>{name}</Name>
          </Pressable>
        ) : (
          <Name>{name}</Name>
        )}
      </View>
      {others.map((column) => (
        <View key={column.title} role="cell" style={widthOf(column)}>
          <Value>{column.value(item)}</Value>
        </View>
      ))}
      {actionsStyle && (
        <View role="cell" style={actionsStyle}>
          {actions.map(({ icon, label, onPress }) => (
            <HintedButton key={label} icon={icon} label={`${label}: ${name}`} hint={label} onPress={onPress} />
          ))}
        </View>
      )}
    </View>
  );
}

function RecordCard({ item, columns: [first, ...others], actions, tone, selection, onOpen }) {
  const name = first.value(item);
  const buttons = actions.map(({ icon, label, onPress }) => (
    <Button key={label} kind="tonal" small icon={icon} label={`${label}: ${name}`} onPress={onPress}>
      {label}
    </Button>
  ));
  const card = (
    <Card tone={tone} onPress={onOpen && (() => onOpen(item))} actions={buttons.length > 0 && buttons}>
      <View style={selection && styles.besideTick}>
        <Name>{name}</Name>
      </View>
      {others.map(({ title, value }) => (
        <View key={title} style={styles.cardRow}>
          <Hint style={styles.cardLabel}>{title}</Hint>
          <View style={styles.cardValue}>
            <Value>{value(item)}</Value>
          </View>
        </View>
      ))}
    </Card>
  );
  if (!selection) return card;
  // Over the card and not in it, since its body is a button.
  return (
    <View>
      {card}
      <View style={styles.corner}>
        <Tick {...{ item, name, selection }} />
      </View>
    </View>
  );
}

/**
 * Records as a table, or as cards on a phone.
 *
 *   columns     [{title, value(item), flex}]. The first value is the record's name, as text; others may be elements
 *   onOpen      (item), when its name or card is pressed
 *   selection   {offers(item), has(item), toggle(item)}, for a checkbox on each row that it offers
 *   actionsOf   (item) => [{icon, label, onPress}];  toneOf   (item) => the colour of its card's stripe
 */
export function RecordTable({ label, items, columns, onOpen, selection, actionsOf = () => [], toneOf }) {
  const t = useText();
  const wide = useWide();
  const rows = items.map((item) => ({
    item,
    columns,
    onOpen,
    selection,
    actions: actionsOf(item),
    tone: toneOf?.(item),
  }));
  if (!wide) return rows.map((row) => <RecordCard key={row.item.id} {...row} />);

  const mostActions = Math.max(...rows.map(({ actions }) => actions.length));
  const actionsStyle = mostActions > 0 && [styles.actions, { width: Math.max(mostActions, 2) * size.touch }];
  const heading = (title, style) => (
    <View key={title} role="columnheader" style={style}>
      <Caption>{title}</Caption>
    </View>
  );
  return (
    <View role="table" aria-label={label} style={styles.table}>
      <View role="row" style={styles.row}>
        {selection && <View role="columnheader" aria-label={t('desk.selection')} style={styles.tick} />}
        {columns.map((column) => heading(column.title, widthOf(column)))}
        {actionsStyle && heading(t('editor.actions'), actionsStyle)}
      </View>
      {rows.map((row) => (
        <TableRow key={row.item.id} {...row} actionsStyle={actionsStyle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { backgroundColor: colours.card, borderRadius: radius.card, ...shadow.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colours.muted, paddingVertical: space.xs },
  tick: { width: size.touch, marginHorizontal: -space.sm },
  corner: { position: 'absolute', top: space.xs, end: space.xs },
  besideTick: { paddingEnd: space.xxxl },
  cell: { alignItems: 'flex-start' },
  opener: { alignSelf: 'stretch', justifyContent: 'center', minHeight: size.touch },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  // A value too long to stand beside its label takes the line below.
  cardRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  cardLabel: { minWidth: '40%', flexShrink: 1 },
  cardValue: { flexShrink: 1, alignItems: 'flex-start' },
});
