import { useNavigation } from '@react-navigation/native';
import { MB_PER_DAY } from '@visitor-companion/rules/sim/need.js';
import { dataOutlook } from '@visitor-companion/rules/sim/topUp.js';
import { View } from 'react-native';
import { Notice } from '#components/Notice';
import { LinkRow } from '#components/Rows';
import { useGuide } from '#hooks/useGuide';
import { useText } from '#hooks/useText';
import { formatDay, formatQar } from '#i18n/format';
import { formatGb } from '#i18n/simOffers';
import { layout } from '#styles/layout';
import { useKept } from '#hooks/useKept';
import { useNeedAnswers } from '../hooks/useNeed';
import { bundleName } from '../words';
import { numberIn, NumberInput } from './NumberInput';
import { PriceSources } from './OfferMarks';

const NO_READINGS = {};

function Outlook({ run, reading }) {
  const t = useText();
  const navigation = useNavigation();
  const offers = useGuide('sim-offers').items;
  const { stay, need } = useNeedAnswers();
  const lastDay = stay.arrived ? stay.lastDay : run.lastDay;
  const assumed = (need.gb * 1000) / need.days || MB_PER_DAY.regular;
  const outlook = dataOutlook(offers, { run, reading, lastDay, mbPerDay: assumed });
  const { lasts, because, shortFrom, topUp, measured, mbPerDay } = outlook;
  const verdict = t(`sim.left.${lasts ? 'lasts' : because}`, { day: formatDay(lasts ? lastDay : shortFrom) });
  return (
    <>
      <Notice tone={lasts ? 'success' : 'warning'} title={verdict}>
        {t(measured ? 'sim.left.measured' : 'sim.left.assumed', { data: formatGb(Math.ceil(mbPerDay / 10) / 100) })}
        {!lasts && !topUp && ` ${t('sim.left.noTopUp')}`}
      </Notice>
      {topUp && (
        <>
          <LinkRow
            title={t('sim.left.topUp', { price: formatQar(topUp.total_qar) })}
            hint={bundleName(topUp)}
            onPress={() => navigation.push('SimOffer', { id: topUp.packs[0].id })}
          />
          <PriceSources offers={topUp.packs} />
        </>
      )}
    </>
  );
}

/** The data left on a run of packs, as the visitor reads it from their operator, and what follows from it. */
export function DataLeft({ run, today }) {
  const t = useText();
  const [readings, keep] = useKept('simReadings', NO_READINGS);
  const { typed = '', on } = readings[run.expenseId] ?? {};
  const gb = numberIn(typed, 2);
  return (
    <View style={[layout.stack, layout.fill]}>
      <NumberInput
        label={t('sim.left.label')}
        hint={gb && on !== today ? t('sim.left.asOf', { day: formatDay(on) }) : t('sim.left.hint')}
        value={typed}
        decimals={2}
        onChange={(text) => keep({ ...readings, [run.expenseId]: { typed: text, on: today } })}
      />
      {gb && <Outlook run={run} reading={{ gb: Number(gb), on }} />}
    </View>
  );
}
