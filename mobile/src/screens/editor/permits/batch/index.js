import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '#components/Button';
import { MeterBar } from '#components/MeterBar';
import { Screen } from '#components/Screen';
import { Sheet } from '#components/Sheet';
import { SectionHeading, Text } from '#components/Text';
import { useLeaveGuard } from '#hooks/useLeaveGuard';
import { useText } from '#hooks/useText';
import { useWide } from '#hooks/useWide';
import { confirm } from '#services/feedback';
import { layout } from '#styles/layout';
import { NamedPreview } from '../components/PermitFields';
import { Stepper } from '../components/Stepper';
import { DropZone } from './DropZone';
import { styles } from './index.styles';
import { DoneRow, LeftRow, MatchedRow } from './Rows';
import { sortRows } from './sortRows';
import { useBatch } from './useBatch';

function Group({ title, rows, children }) {
  const t = useText();
  if (!rows.length) return null;
  return (
    <>
      <SectionHeading>{t(title, { number: rows.length })}</SectionHeading>
      <View role="list" style={styles.group}>
        {rows.map(children)}
      </View>
    </>
  );
}

function Footer({ batch, sorted: { ready, reading, matched, left, done } }) {
  const t = useText();
  const total = batch.rows.length;
  const number = ready.length;

  async function approve() {
    const question = { title: t('desk.batch.approveTitle', { number }), body: t('desk.batch.effect') };
    if (await confirm({ ...question, action: t('queue.confirm.approved') })) await batch.approve(ready);
  }

  return (
    <>
      {reading.length > 0 && <MeterBar share={1 - reading.length / total} />}
      <View style={layout.wrap}>
        <Text variant="label" role="status" style={layout.half}>
          {reading.length
            ? t('desk.batch.reading', { read: total - reading.length, total })
            : t('desk.batch.tally', { done: done.length, held: matched.length - number, left: left.length })}
        </Text>
        <Button kind="text" small disabled={batch.approving} onPress={batch.clear}>
          {t('desk.batch.clear')}
        </Button>
        <Button small disabled={!number || reading.length > 0} onPress={approve}>
          {t('desk.batch.approve', { number })}
        </Button>
      </View>
    </>
  );
}

/** Many permits at once: each file is matched to a traveller, and those that are ticked are approved together. */
export default function PermitBatch() {
  const t = useText();
  const wide = useWide();
  const batch = useBatch();
  const { rows, approving, change, match, remove } = batch;
  const sorted = sortRows(rows);
  const { matched, hitchOf } = sorted;
  const [picked, setPicked] = useState();
  useLeaveGuard({ formState: { isDirty: matched.length > 0 } });

  // What needs the editor comes first, in an order that ticking and typing do not change.
  const isPlain = (row) => row.plain && !row.failure;
  const listed = [...matched.filter((row) => !isPlain(row)), ...matched.filter(isPlain)];
  const shown = listed.find(({ id }) => id === picked) ?? (wide ? listed[0] : undefined);
  const at = listed.indexOf(shown);
  const stepTo = (row) => row && (() => setPicked(row.id));
  const preview = shown && (
    <>
      <Stepper
        position={at + 1}
        total={listed.length}
        previous={stepTo(listed[at - 1])}
        next={stepTo(listed[at + 1])}
      />
      <NamedPreview key={shown.id} file={shown.file} traveller={shown.traveller} filling={wide} />
    </>
  );

  return (
    <Screen fixed footer={rows.length > 0 && <Footer batch={batch} sorted={sorted} />}>
      <View style={styles.panes}>
        <View style={styles.files}>
          <ScrollView contentContainerStyle={layout.padded} keyboardShouldPersistTaps="handled">
            <DropZone compact={rows.length > 0} onFiles={batch.add} />
            <Group title="desk.batch.unmatched" rows={sorted.left}>
              {(row) => <LeftRow key={row.id} {...{ row, match, remove }} />}
            </Group>
            <Group title="desk.batch.matched" rows={listed}>
              {(row) => (
                <MatchedRow
                  key={row.id}
                  {...{ row, change, match }}
                  hitch={hitchOf(row)}
                  shown={row === shown}
                  locked={approving}
                  onShow={setPicked}
                />
              )}
            </Group>
            <Group title="desk.batch.approved" rows={sorted.done}>
              {(row) => <DoneRow key={row.id} row={row} />}
            </Group>
          </ScrollView>
        </View>
        {wide && preview && <View style={styles.preview}>{preview}</View>}
      </View>
      {!wide && preview && (
        <Sheet title={t('desk.batch.preview')} onClose={() => setPicked()}>
          {preview}
        </Sheet>
      )}
    </Screen>
  );
}
