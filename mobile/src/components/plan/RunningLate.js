import { qatarMinutes } from '@visitor-companion/rules/common/dates.js';
import { runLate } from '@visitor-companion/rules/plan/late.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useText } from '#hooks/useText';
import { t } from '#i18n';
import { formatMinutes } from '#i18n/format';
import { editUndoably } from '#services/planChanges';
import { layout } from '#styles/layout';
import { Button } from '../Button';
import { ChipChoice } from '../Chips';
import { Sheet } from '../Sheet';
import { Caption, Text } from '../Text';
import { itemWords } from './words';

const DELAYS = [15, 30, 60, 120];

function changeWords(item, { day, time, stay_minutes: stay }) {
  if (day === null) return t('today.late.aside');
  const when = time ? t('today.late.time', { from: item.time, to: time }) : item.time;
  return [when, stay && t('today.late.stay', { stay: formatMinutes(stay) })].filter(Boolean).join(' · ');
}

function LateSheet({ stops, setting, id, onClose }) {
  useText();
  const [minutes, setMinutes] = useState(DELAYS[1]);
  const [opened] = useState(() => ({ id, now: qatarMinutes(new Date()) }));
  const changes = runLate(stops, setting, { ...opened, minutes });

  async function apply() {
    await editUndoably(changes, t('today.late.done'));
    onClose();
  }
  const action = (
    <Button disabled={!changes.length} onPress={apply}>
      {t('today.late.apply')}
    </Button>
  );

  return (
    <Sheet title={t('today.late.howLate')} actions={action} onClose={onClose}>
      <View role="radiogroup" aria-label={t('today.late.howLate')} style={layout.wrap}>
        <ChipChoice
          options={DELAYS.map((value) => ({ value, label: formatMinutes(value) }))}
          value={minutes}
          onChange={setMinutes}
        />
      </View>
      {changes.map((change) => {
        const { item, place } = stops.find((stop) => stop.item.id === change.id);
        return (
          <View key={change.id}>
            <Text variant="strong" numberOfLines={2}>
              {itemWords(item, place).title}
            </Text>
            <Text variant="small" tone={change.day === null ? 'warning' : 'info'}>
              {changeWords(item, change)}
            </Text>
          </View>
        );
      })}
      {!changes.length && <Text>{t('today.late.nothing')}</Text>}
      <Caption>{t('today.late.fixed')}</Caption>
    </Sheet>
  );
}

/** Offers to re-time today's `stops` from the first of those `ahead`, if any of them has a time. */
export function RunningLate({ ahead, ...day }) {
  useText();
  const [asking, setAsking] = useState(false);
  return (
    <>
      {ahead.some(({ at }) => at !== undefined) && (
        <Button small kind="tonal" icon="clock-fast" onPress={() => setAsking(true)}>
          {t('today.late.title')}
        </Button>
      )}
      {asking && <LateSheet {...day} id={ahead[0]?.item.id} onClose={() => setAsking(false)} />}
    </>
  );
}
