import { gapBetween, ownPriceInQar } from '@visitor-companion/rules/sim/reasons.js';
import { decimalsOf, QAR } from '@visitor-companion/rules/spending/currencies.js';
import { lastRate } from '@visitor-companion/rules/spending/log.js';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Card } from '#components/Card';
import { CheckInput, ChoiceInput } from '#components/form/ChoiceField';
import { SelectInput } from '#components/form/SelectField';
import { Notice } from '#components/Notice';
import { Hint, SectionHeading } from '#components/Text';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { currencyOptions } from '#i18n/currencies';
import { formatQar } from '#i18n/format';
import { layout } from '#styles/layout';
import { useKept } from '#hooks/useKept';
import { numberIn, NumberInput } from './NumberInput';

const blank = (per) => ({ shown: false, amount: '', currency: QAR, rate: '1', per });
const FIRST_PRICES = { roaming: blank('day'), travel: blank('trip') };

function Verdict({ total, best }) {
  const t = useText();
  const order = best ? Math.sign(total - best) : undefined;
  const words = { '-1': 'less', 0: 'same', 1: 'more' }[order];
  return (
    <Notice tone={order < 0 ? 'success' : 'info'} title={t('sim.own.total', { price: formatQar(total) })}>
      {words && t(`sim.own.${words}`, { price: formatQar(gapBetween(total, best)) })}
    </Notice>
  );
}

function OwnPrice({ kind, price, best, party, onChange }) {
  const t = useText();
  const expenses = useRecords('expenses').items;
  const currencies = useMemo(() => currencyOptions(expenses), [expenses]);
  const { currency, per } = price;
  const [amount, rate_to_qar] = [numberIn(price.amount, decimalsOf(currency)), numberIn(price.rate)];
  return (
    <>
      <NumberInput
        label={t(`sim.own.prices.${kind}`)}
        value={price.amount}
        decimals={decimalsOf(currency)}
        onChange={(typed) => onChange({ amount: typed })}
      />
      <ChoiceInput
        label={t('sim.own.per')}
        options={['day', 'trip'].map((value) => ({ value, label: t(`sim.own.pers.${value}`) }))}
        value={per}
        onChange={(value) => onChange({ per: value })}
      />
      <SelectInput
        label={t('spending.currency')}
        options={currencies}
        value={currency}
        onChange={(code) => code !== currency && onChange({ currency: code, rate: lastRate(expenses, code) })}
      />
      {currency !== QAR && (
        <NumberInput
          label={t('spending.rate')}
          hint={t('spending.rateHint', { currency })}
          value={price.rate}
          onChange={(rate) => onChange({ rate })}
        />
      )}
      {amount && rate_to_qar > 0 && <Verdict total={ownPriceInQar({ amount, rate_to_qar, per }, party)} best={best} />}
    </>
  );
}

/** The visitor's roaming and a travel eSIM, each against the advice's `best` total. `party` is `{days, people}`. */
export function OwnPrices({ best, ...party }) {
  const t = useText();
  const [prices, keep] = useKept('simOwnPrices', FIRST_PRICES);
  return (
    <Card>
      <SectionHeading>{t('sim.own.title')}</SectionHeading>
      <Hint>{t('sim.own.hint')}</Hint>
      {Object.entries(prices).map(([kind, price]) => {
        const change = (changes) => keep({ ...prices, [kind]: { ...price, ...changes } });
        return (
          <View key={kind} style={layout.stack}>
            <CheckInput
              label={t(`sim.own.kinds.${kind}`)}
              value={price.shown}
              onChange={(shown) => change({ shown })}
            />
            {price.shown && <OwnPrice {...{ kind, price, best, party }} onChange={change} />}
          </View>
        );
      })}
    </Card>
  );
}
