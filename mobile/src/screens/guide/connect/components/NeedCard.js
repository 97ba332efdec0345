import { BACKGROUND_MB_PER_DAY, MB_PER_DAY, MB_PER_HOUR, NEED_LIMITS } from '@visitor-companion/rules/sim/need.js';
import { hasSimFee, isOnSale, MINUTES } from '@visitor-companion/rules/sim/offers.js';
import { View } from 'react-native';
import { Card } from '#components/Card';
import { CheckInput, ChoiceInput } from '#components/form/ChoiceField';
import { Hint, SectionHeading } from '#components/Text';
import { useText } from '#hooks/useText';
import { PEOPLE_LIMITS } from '../hooks/useNeed';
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
function OwnedSims({ offers, owned, labelOf, onChange }) {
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
        label={labelOf(operator)}
        value={owned.includes(operator)}
        onChange={(has) => onChange(has ? [...owned, operator] : owned.filter((other) => other !== operator))}
      />
    ));
}

/** One of the others in the party. `number` counts the visitor as the first. */
function Companion({ number, person, offers, calls, onChange }) {
  const t = useText();
  const name = t('sim.group.person', { number });
  const change = (changes) => onChange({ ...person, ...changes });
  return (
    <View style={styles.part}>
      <ChoiceInput
        label={name}
        options={Object.keys(MB_PER_DAY).map((value) => ({ value, label: t(`connect.need.uses.${value}`) }))}
        value={person.use}
        onChange={(use) => change({ use })}
      />
      {calls && (
        <CheckInput
          label={t('sim.group.calls', { name })}
          value={person.calls}
          onChange={(on) => change({ calls: on })}
        />
      )}
      <OwnedSims
        offers={offers}
        owned={person.owned}
        labelOf={(operator) => t('sim.group.owns', { name, operator })}
        onChange={(owned) => change({ owned })}
      />
    </View>
  );
}

/** The questions behind the advice. It takes what `useNeedAnswers` gives. */
export function NeedCard({ offers, stay, need, answers, others, mbPerDay, answer }) {
  const t = useText();
  const { use, hours, calls, people } = answers;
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
          label={t('sim.group.people')}
          value={people}
          whole
          {...PEOPLE_LIMITS}
          onChange={(count) => answer({ people: count })}
        />
        <Stepper
          label={t('connect.need.data')}
          hint={others.length > 0 && t('sim.group.yoursAlone')}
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
      <OwnedSims
        offers={offers}
        owned={need.owned}
        labelOf={(operator) => t('connect.need.owned', { operator })}
        onChange={(owned) => answer({ owned })}
      />
      <CheckInput label={t('sim.calls.needed')} value={calls} onChange={(on) => answer({ calls: on })} />
      {calls && (
        <>
          <View style={styles.steppers}>
            {MINUTES.map((field) => (
              <Stepper
                key={field}
                label={t(`sim.calls.${field}`)}
                value={answers[field]}
                whole
                step={5}
                {...NEED_LIMITS.minutes}
                onChange={(minutes) => answer({ [field]: minutes })}
              />
            ))}
          </View>
          <Hint>{t('sim.calls.hint')}</Hint>
        </>
      )}
      {others.map((person, at) => (
        <Companion
          key={at}
          number={at + 2}
          {...{ person, offers, calls }}
          onChange={(next) => answer({ others: others.map((other, index) => (index === at ? next : other)) })}
        />
      ))}
    </Card>
  );
}
