import { coordinatesOf } from '@visitor-companion/rules/common/geo.js';
import { byCheckIn, isHotel, PLATE_PARTS, stayFields, staySchema } from '@visitor-companion/rules/plan/bookings.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { DateField } from '#components/form/DateField';
import { FieldFrame } from '#components/form/Field';
import { PressableBox } from '#components/form/PressableBox';
import { TextField } from '#components/form/TextField';
import { PinPicker } from '#components/map/PinPicker';
import { PlacePicker } from '#components/places/PlacePicker';
import { Hint, SectionHeading } from '#components/Text';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { layout } from '#styles/layout';
import { bookingScreen } from './components/BookingForm';
import { SideBySide } from './components/SideBySide';

/** The nights that no earlier stay covers. */
function firstValues(trip, others) {
  const free = [...others].sort(byCheckIn).pop()?.check_out;
  return { check_in: free < trip.end_date ? free : trip.start_date, check_out: trip.end_date };
}

function Fields({ form, set }) {
  const t = useText();
  const stay = useWatch({ control: form.control });
  const [sheet, setSheet] = useState();
  const point = typeof stay.lat === 'number' ? { lat: stay.lat, lng: stay.lng } : undefined;
  const close = () => setSheet(undefined);
  function take(fields) {
    close();
    set(fields);
  }

  return (
    <>
      <Button kind="tonal" icon="magnify" onPress={() => setSheet('hotel')}>
        {t('bookings.stay.pick')}
      </Button>
      <TextField form={form} name="name" label={t('bookings.stay.name')} autoComplete="off" />
      <FieldFrame label={t('bookings.pin.onMap')} hint={point ? undefined : t('bookings.stay.needsPin')}>
        <View style={layout.row}>
          <PressableBox
            label={t('bookings.pin.onMap')}
            shown={point && leftToRight(coordinatesOf(point))}
            icon="map-marker-outline"
            onPress={() => setSheet('pin')}
          />
        </View>
      </FieldFrame>
      <DateField
        form={form}
        name="check_in"
        label={t('unsent.fields.check_in')}
        hint={t('bookings.stay.checkInHint')}
      />
      <DateField form={form} name="check_out" label={t('unsent.fields.check_out')} />

      <SectionHeading variant="strong">{t('bookings.optional')}</SectionHeading>
      <TextField form={form} name="booking_reference" label={t('bookings.reference')} autoCorrect={false} leftToRight />
      <TextField form={form} name="name_ar" label={t('bookings.stay.nameAr')} hint={t('bookings.stay.nameArHint')} />
      <TextField form={form} name="address" label={t('unsent.fields.address')} autoComplete="off" />
      <SideBySide>
        {PLATE_PARTS.map((name) => (
          <TextField
            key={name}
            form={form}
            name={name}
            label={t(`unsent.fields.${name}`)}
            inputMode="numeric"
            leftToRight
          />
        ))}
      </SideBySide>
      <Hint>{t('bookings.stay.plateHint')}</Hint>
      <TextField
        form={form}
        name="phone"
        label={t('bookings.stay.phone')}
        inputMode="tel"
        autoComplete="off"
        leftToRight
      />
      <TextField form={form} name="note" label={t('plan.form.note')} multiline />

      {sheet === 'hotel' && (
        <PlacePicker
          title={t('bookings.stay.pick')}
          section="stay"
          only={isHotel}
          onPick={(place) => take(stayFields(place))}
          onClose={close}
        />
      )}
      {sheet === 'pin' && (
        <PinPicker
          title={t('bookings.pin.onMap')}
          near={point}
          onPick={(at) => take({ ...at, place_id: null })}
          onClose={close}
        />
      )}
    </>
  );
}

export const StayForm = bookingScreen({ collection: 'stays', schema: staySchema, firstValues, Fields });
