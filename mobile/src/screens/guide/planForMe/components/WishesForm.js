import { check } from '@visitor-companion/rules/common/check.js';
import { savedOf } from '@visitor-companion/rules/plan/days.js';
import { INTERESTS, PACES } from '@visitor-companion/rules/plan/planner/tastes.js';
import { tripSchema } from '@visitor-companion/rules/plan/schemas.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Chip } from '#components/Chips';
import { CheckInput, ChoiceInput } from '#components/form/ChoiceField';
import { DateInput } from '#components/form/DateField';
import { FieldFrame } from '#components/form/Field';
import { PlacePicker } from '#components/places/PlacePicker';
import { formatTrip } from '#components/plan/words';
import { IconRow, LinkRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { Text } from '#components/Text';
import { usePlaces } from '#hooks/usePlaces';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { formatDay, localised } from '#i18n/format';
import { layout } from '#styles/layout';

const ICONS = {
  culture: 'bank-outline',
  heritage: 'castle',
  outdoors: 'tree',
  shopping: 'shopping-outline',
  fun: 'ferris-wheel',
  sea: 'beach',
  desert: 'weather-sunny',
  spa: 'spa-outline',
};

const toggled = (list, value) => (list.includes(value) ? list.filter((other) => other !== value) : [...list, value]);

const faultsOf = (dates, today) =>
  check(tripSchema, dates).fields ?? (dates.end_date < today ? { end_date: 'trip_over' } : undefined);

function When({ proposal: { trip, answers, answer, context }, day, faults }) {
  const t = useText();
  if (!trip)
    return ['start_date', 'end_date'].map((field) => (
      <DateInput
        key={field}
        label={t(field === 'start_date' ? 'plan.trip.start' : 'plan.trip.end')}
        min={(field === 'end_date' && answers.start_date) || context.today}
        value={answers[field]}
        error={faults?.[field] && errorText(faults[field])}
        onChange={(value) => answer({ [field]: value })}
      />
    ));
  if (!day || trip.start_date === trip.end_date) return <Text variant="strong">{formatTrip(trip)}</Text>;
  const options = [
    { value: false, label: t('planner.wholeTrip') },
    { value: true, label: formatDay(day) },
  ];
  return (
    <ChoiceInput
      label={t('planner.what')}
      options={options}
      value={answers.oneDay}
      onChange={(oneDay) => answer({ oneDay })}
    />
  );
}

export function WishesForm({ proposal, day }) {
  const t = useText();
  const { byId } = usePlaces();
  const { trip, dates, hotel, items, context, answers, answer } = proposal;
  const [picking, setPicking] = useState();
  const [tried, setTried] = useState(false);
  const faults = trip ? undefined : faultsOf(dates, context.today);
  const saved = savedOf(items, trip?.id).length;
  const needsHotel = !context.bookings.stays.length && dates.start_date !== dates.end_date;

  function pick({ id }) {
    answer(picking === 'hotel' ? { hotel_id: id } : { must_see: [...new Set([...answers.must_see, id])] });
    setPicking(undefined);
  }

  const footer = (
    <>
      {tried && faults && (
        <Text role="alert" variant="small" tone="danger" centred>
          {t('planner.checkDates')}
        </Text>
      )}
      <Button icon="creation" onPress={() => (faults ? setTried(true) : proposal.make())}>
        {t('planner.make')}
      </Button>
    </>
  );
  return (
    <Screen footer={footer}>
      <Card>
        <When proposal={proposal} day={day} faults={tried ? faults : undefined} />
        {(needsHotel || hotel || !dates.start_date) && (
          <LinkRow
            icon="bed-outline"
            title={hotel ? localised(hotel, 'name') : t('planner.hotel')}
            hint={t(hotel ? 'planner.fromHotel' : 'planner.noHotel')}
            onPress={() => setPicking('hotel')}
          />
        )}
      </Card>
      <Card>
        <FieldFrame label={t('planner.interestsLabel')} hint={t('planner.interestsHint')}>
          <View style={layout.wrap}>
            {INTERESTS.map((interest) => (
              <Chip
                key={interest}
                icon={ICONS[interest]}
                selected={answers.interests.includes(interest)}
                onPress={() => answer({ interests: toggled(answers.interests, interest) })}
              >
                {t(`planner.interests.${interest}`)}
              </Chip>
            ))}
          </View>
        </FieldFrame>
        <ChoiceInput
          label={t('planner.pace')}
          options={Object.keys(PACES).map((value) => ({ value, label: t(`planner.paces.${value}`) }))}
          value={answers.pace}
          onChange={(pace) => answer({ pace })}
        />
        <CheckInput
          label={t('planner.children')}
          value={answers.children}
          onChange={(children) => answer({ children })}
        />
      </Card>
      <Card>
        <FieldFrame label={t('planner.mustSee')}>
          <View style={layout.wrap}>
            {answers.must_see
              .filter((id) => byId.has(id))
              .map((id) => (
                <Chip
                  key={id}
                  selected
                  icon="close"
                  onPress={() => answer({ must_see: toggled(answers.must_see, id) })}
                >
                  {localised(byId.get(id), 'name')}
                </Chip>
              ))}
            <Button small kind="tonal" icon="plus" onPress={() => setPicking('mustSee')}>
              {t('planner.addMustSee')}
            </Button>
          </View>
        </FieldFrame>
        {saved > 0 && <IconRow icon="bookmark-outline">{t('planner.savedFirst', { saved })}</IconRow>}
      </Card>
      {picking && (
        <PlacePicker
          title={t(picking === 'hotel' ? 'planner.hotel' : 'planner.addMustSee')}
          section={picking === 'hotel' ? 'stay' : undefined}
          only={({ subcategory }) => subcategory !== 'airport'}
          onPick={pick}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Screen>
  );
}
