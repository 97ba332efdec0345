import { useNavigation } from '@react-navigation/native';
import { packsInUse } from '@visitor-companion/rules/sim/purchases.js';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Card } from '#components/Card';
import { MeterBar } from '#components/MeterBar';
import { NotificationPrompt } from '#components/NotificationPrompt';
import { Caption, Hint, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatDay } from '#i18n/format';
import { offerName, simName } from '#i18n/simOffers';
import { useDevicePacks, usePurchases } from '#hooks/useKept';
import { styles } from '../index.styles';
import { DataLeft } from './DataLeft';

const LAST_DAYS = 2;

function Run({ run, today }) {
  const { expenseId, offers, firstDay, lastDay, days, daysLeft, remindAt } = run;
  const [packs] = useDevicePacks();
  const form = packs.some(({ id }) => id === expenseId) ? 'SimPack' : 'ExpenseForm';
  // Where another pack carries on, that one's data says whether the stay is covered.
  const metered = firstDay <= today && remindAt && offers.every(({ data_gb }) => data_gb !== null);
  const t = useText();
  const navigation = useNavigation();
  const tone = remindAt && daysLeft <= LAST_DAYS ? 'warning' : 'success';
  return (
    <Card
      tone={tone}
      onPress={() => navigation.navigate(form, { id: expenseId })}
      actions={metered ? <DataLeft run={run} today={today} /> : undefined}
    >
      <View style={styles.priced}>
        <View style={styles.pricedWords}>
          <Caption>{t('connect.bought.yours', { sim: simName(offers[0]) })}</Caption>
          <Text variant="strong">{offers.map(offerName).join(' + ')}</Text>
        </View>
        <Text variant="heading" tone={tone}>
          {t('connect.bought.daysLeft', { count: daysLeft })}
        </Text>
      </View>
      <MeterBar share={daysLeft / days} tone={tone} />
      <Hint>
        {firstDay > today
          ? t('connect.bought.starts', { first: formatDay(firstDay), last: formatDay(lastDay) })
          : t('connect.bought.ends', { last: formatDay(lastDay) })}
      </Hint>
    </Card>
  );
}

/** The days left on what the visitor bought, or with `offerId` on that offer. */
export function PacksInUse({ offerId, today }) {
  const t = useText();
  const expenses = usePurchases();
  const all = useMemo(() => packsInUse(expenses, today), [expenses, today]);
  const runs = all.filter((run) => !offerId || run.offers.some(({ id }) => id === offerId));
  if (!runs.length) return null;
  return (
    <>
      {runs.map((run) => (
        <Run key={run.expenseId} run={run} today={today} />
      ))}
      <NotificationPrompt topic="sim">{t('connect.reminder.offer')}</NotificationPrompt>
    </>
  );
}
