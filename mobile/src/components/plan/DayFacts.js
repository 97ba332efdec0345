import { PRAYERS } from '@visitor-companion/rules/calendar/prayers.js';
import { MIDDAY_HEAT } from '@visitor-companion/rules/calendar/seasons.js';
import { toTime } from '@visitor-companion/rules/common/dates.js';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { size, space } from '#styles/theme';
import { Icon } from '../Icon';
import { IconRow } from '../Rows';
import { Sheet } from '../Sheet';
import { Caption, Text } from '../Text';
import { formatRanges } from './WarningNotice';
import { formatFullDay } from './words';

const HOLIDAY_ICONS = { ramadan: 'weather-night', eid: 'star-crescent', national: 'flag-outline' };

function PrayerSheet({ local: { day, prayers }, onClose }) {
  const t = useText();
  return (
    <Sheet title={t('days.prayerTimes')} onClose={onClose}>
      <Text variant="label">{formatFullDay(day)}</Text>
      {PRAYERS.map((name) => (
        <View key={name} style={layout.between}>
          <Text>{t(`days.prayers.${name}`)}</Text>
          <Text variant="strong">{toTime(prayers[name])}</Text>
        </View>
      ))}
      <Caption>{t('days.prayerSource')}</Caption>
    </Sheet>
  );
}

/** What sets a local day apart, a line each, and its sunset, which opens the prayer times. */
export function DayFacts({ local }) {
  const t = useText();
  const [open, setOpen] = useState(false);
  const { holidays, prayers, ramadan, friday, summer } = local;
  const nameOf = (holiday) =>
    holiday.expected ? t('days.expected', { holiday: localised(holiday, 'name') }) : localised(holiday, 'name');
  return (
    <View style={styles.facts}>
      <Pressable
        role="button"
        onPress={() => setOpen(true)}
        style={({ pressed }) => [layout.row, styles.sunset, pressed && layout.pressed]}
      >
        <Icon name="weather-sunset-down" size={size.iconSmall} />
        <Text variant="label" tone="info" style={layout.shrink}>
          {`${t(ramadan ? 'days.iftar' : 'days.sunset', { time: toTime(prayers.maghrib) })} · ${t('days.prayerTimes')}`}
        </Text>
        <Icon name="chevron-right" size={size.iconSmall} mirrored />
      </Pressable>
      {holidays.map((holiday) => (
        <IconRow key={holiday.id} icon={HOLIDAY_ICONS[holiday.kind]}>
          {t(`days.holidays.${holiday.kind}`, { holiday: nameOf(holiday) })}
        </IconRow>
      ))}
      {friday && <IconRow icon="mosque">{t('days.friday', { time: toTime(prayers.dhuhr) })}</IconRow>}
      {summer && (
        <IconRow icon="weather-sunny-alert">{t('days.summer', { hours: formatRanges([MIDDAY_HEAT]) })}</IconRow>
      )}
      {open && <PrayerSheet local={local} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ facts: { gap: space.xs }, sunset: { minHeight: size.touch } });
