import { useNavigation } from '@react-navigation/native';
import { isTripDay, openingDay, tripDays } from '@visitor-companion/rules/plan/trips.js';
import { ChoiceField, ChoiceInput } from '#components/form/ChoiceField';
import { SelectField } from '#components/form/SelectField';
import { Notice } from '#components/Notice';
import { tripTitle } from '#components/plan/words';
import { useText } from '#hooks/useText';
import { formatDay } from '#i18n/format';

const MOST_CHIPS = 9;

/** The day, and the trip where there is more than one to choose from. `trip` is missing if it has been deleted. */
export function DayFields({ form, trip, trips, today, opening, onChange }) {
  const t = useText();
  const navigation = useNavigation();
  const choices = trips.filter(
    (other) => !trip || other === trip || other.id === opening.trip_id || other.end_date >= today,
  );
  const keepsOutsideDay = opening.day && trip?.id === opening.trip_id && !isTripDay(trip, opening.day);
  const days = trip ? [...tripDays(trip), ...(keepsOutsideDay ? [opening.day] : [])].sort() : [];
  const Days = days.length > MOST_CHIPS ? SelectField : ChoiceField;

  function chooseTrip(id) {
    const chosen = trips.find((other) => other.id === id);
    const day = form.getValues('day');
    onChange({ trip_id: id, day: !day || isTripDay(chosen, day) ? day : openingDay(chosen, today) });
  }

  const newTrip = { label: t('plan.trip.new'), onPress: () => navigation.navigate('TripForm', { forItem: 'yes' }) };
  return (
    <>
      {!trip && (
        <Notice tone="warning" action={newTrip}>
          {t('plan.form.tripDeleted')}
        </Notice>
      )}
      {choices.some((other) => other !== trip) && (
        <ChoiceInput
          label={t('plan.form.trip')}
          options={choices.map((other) => ({ value: other.id, label: tripTitle(other) }))}
          value={trip?.id}
          onChange={chooseTrip}
        />
      )}
      {trip && (
        <Days
          form={form}
          name="day"
          label={t('plan.form.day')}
          options={[
            ...days.map((day) => ({ value: day, label: formatDay(day) })),
            { value: null, label: t('plan.form.noDay') },
          ]}
        />
      )}
    </>
  );
}
