import { isTime } from '@visitor-companion/rules/common/dates.js';
import { stopOf } from '@visitor-companion/rules/plan/stops.js';
import { hoursWarning } from '@visitor-companion/rules/plan/warnings.js';
import { Button } from '#components/Button';
import { CheckField, ChoiceField } from '#components/form/ChoiceField';
import { DateField } from '#components/form/DateField';
import { TextField } from '#components/form/TextField';
import { FailureNotice, Notice } from '#components/Notice';
import { WarningNotice } from '#components/plan/WarningNotice';
import { Screen } from '#components/Screen';
import { usePlaces } from '#hooks/usePlaces';
import { usePlanContext } from '#hooks/usePlanContext';
import { useText } from '#hooks/useText';
import { formatMinutes } from '#i18n/format';
import { useItemForm } from '../hooks/useItemForm';
import { DayFields } from './DayFields';
import { PlaceField } from './PlaceField';

const STAYS = [30, 60, 90, 120, 180, 240, 480];

export function ItemForm({ opening, item, params, trips, today }) {
  const t = useText();
  const { byId } = usePlaces();
  const { form, set, save } = useItemForm({ opening, item, params });
  const values = form.watch();
  const trip = trips.find(({ id }) => id === values.trip_id);
  const stop = stopOf({ ...values, time: isTime(values.time) ? values.time : null }, byId);
  const context = usePlanContext(trip);
  const warning = trip && values.day && hoursWarning(stop, context);
  const deletedElsewhere = Boolean(params.id) && !item;
  const stays = [...new Set([...STAYS, opening.stay_minutes].filter(Boolean))].sort((a, b) => a - b);

  const footer = (
    <Button onPress={save} disabled={!trip}>
      {t(item ? 'common.save' : 'plan.form.title')}
    </Button>
  );
  return (
    <Screen footer={footer}>
      {deletedElsewhere && <Notice tone="warning">{t('plan.form.deletedElsewhere')}</Notice>}
      <PlaceField stop={stop} itemId={item?.id} onChange={set} />
      {stop.place?.own && <TextField form={form} name="place_name_en" label={t('bookings.pin.name')} />}
      <TextField form={form} name="note" label={t('plan.form.note')} multiline />
      <DayFields form={form} trip={trip} trips={trips} today={today} opening={opening} onChange={set} />
      <DateField form={form} name="time" mode="time" clearable label={t('plan.form.time')} />
      {warning && <WarningNotice warning={warning} day={values.day} onFix={warning.fix.edit ? undefined : set} />}
      <ChoiceField
        form={form}
        name="stay_minutes"
        label={t('plan.form.stay')}
        options={[
          { value: null, label: t('plan.form.noStay') },
          ...stays.map((value) => ({ value, label: formatMinutes(value) })),
        ]}
      />
      <CheckField form={form} name="fixed" label={t('plan.fixed')} hint={t('plan.form.fixedHint')} />
      <FailureNotice error={form.failure} />
    </Screen>
  );
}
