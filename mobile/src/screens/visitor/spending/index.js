import { newestFirst } from '@visitor-companion/rules/spending/log.js';
import { useMemo } from 'react';
import { FloatingButton } from '#components/FloatingButton';
import { RecordsScreen } from '#components/RecordsScreen';
import { EmptyState } from '#components/StateViews';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { syncAccount } from '#services/account';
import { ExpenseRow } from './components/ExpenseRow';
import { TotalsCard } from './components/TotalsCard';

export default function Spending({ navigation }) {
  const t = useText();
  const { items } = useRecords('expenses');
  const list = {
    data: useMemo(() => newestFirst(items), [items]),
    // The default draws ten screenfuls ahead, which keeps a long log busy for a second after it opens.
    windowSize: 5,
    renderItem: ({ item }) => (
      <ExpenseRow expense={item} onPress={() => navigation.navigate('ExpenseForm', { id: item.id })} />
    ),
    ListEmptyComponent: (
      <EmptyState icon="wallet-outline" title={t('spending.none')}>
        {t('spending.noneHint')}
      </EmptyState>
    ),
  };
  const add = (
    <FloatingButton icon="plus" onPress={() => navigation.navigate('ExpenseForm')}>
      {t('spending.add')}
    </FloatingButton>
  );
  return (
    <RecordsScreen collection="expenses" list={list} floating={add} onRefresh={() => syncAccount(['expenses'])}>
      <TotalsCard expenses={items} />
    </RecordsScreen>
  );
}
