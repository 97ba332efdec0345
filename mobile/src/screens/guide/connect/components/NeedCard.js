import { BACKGROUND_MB_PER_DAY, MB_PER_DAY, MB_PER_HOUR, NEED_LIMITS } from '@visitor-companion/rules/sim/need.js';
import { hasSimFee, isOnSale } from '@visitor-companion/rules/sim/offers.js';
import { View } from 'react-native';
import { Card } from '#components/Card';
import { CheckInput, ChoiceInput } from '#components/form/ChoiceField';
import { SectionHeading } from '#components/Text';
import { useText } from '#hooks/useText';
import { styles } from '../index.styles';
import { Stepper } from './Stepper';

const USES = [...Object.keys(MB_PER_DAY), 'hours'];

function DailyHours({ hours, onChange }) {
  const t = useText();
  return (
    <View style={styles.steppers}>
      {Object.entries(MB_PER_HOUR).map(([activity, mb]) => (
        <Stepper
          key={activity}
          label={t(`connect.need.activities.${activity}`)}
          hint={t('connect.need.perHour', { mb })}
          value={hours[activity]}
          min={0}
          max={24}
          step={0.5}
          onChange={(value) => onChange({ ...hours, [activity]: value })}
        />
      ))}
    </View>
  );
}

/** Asks only about operators that charge for a SIM, as the others' prices would not change. */
function OwnedSims({ offers, owned, onChange }) {
  const t = useText();
  const operators = new Set(
    offers
      .filter(isOnSale)
      .filter(hasSimFee)
      .map((offer) => offer.operator),
  );
  return [...operators]
    .sort()
    .map((operator) => (
      <CheckInput
        key={operator}
        label={t('connect.need.owned', { operator })}
        value={owned.includes(operator)}
        onChange={(has) => onChange(has ? [...owned, operator] : owned.filter((other) => other !== operator))}
      />
    ));
}

/** The questions behind the advice. It takes what `useNeedAnswers` gives. */
export function NeedCard({ offers, stay, need, use, hours, mbPerDay, answer }) {
  const t = useText();
  const fromStay = stay.source && need.days === stay.days;
  return (
    <Card>
      <SectionHeading>{t('connect.need.title')}</SectionHeading>
      <View style={styles.steppers}>
        <Stepper
          label={t('connect.need.days')}
          hint={fromStay && t(`connect.need.from.${stay.source}`)}
          value={need.days}
          whole
          {...NEED_LIMITS.days}
          onChange={(days) => answer({ days })}
        />
        <Stepper
          label={t('connect.need.data')}
          value={need.gb}
          {...NEED_LIMITS.gb}
          onChange={(gb) => answer({ use: 'total', gb })}
        />
      </View>
      <ChoiceInput
        label={t('connect.need.use')}
        options={USES.map((value) => ({ value, label: t(`connect.need.uses.${value}`) }))}
        value={use}
        hint={
          !Number.isNaN(mbPerDay) &&
          t(`connect.need.assumed.${use}`, { gb: mbPerDay / 1000, mb: BACKGROUND_MB_PER_DAY })
        }
        onChange={(value) => answer({ use: value })}
      />
      {use === 'hours' && <DailyHours hours={hours} onChange={(next) => answer({ hours: next })} />}
      {use === 'total' && (
        <CheckInput label={t('connect.need.steady')} value={need.steady} onChange={(steady) => answer({ steady })} />
      )}
      <CheckInput label={t('connect.need.arrived')} value={need.arrived} onChange={(arrived) => answer({ arrived })} />
      <OwnedSims offers={offers} owned={need.owned} onChange={(owned) => answer({ owned })} />
    </Card>
  );
}
