import { additionsTo } from '@visitor-companion/rules/plan/additions.js';
import { readBoardingPass } from '@visitor-companion/rules/plan/boardingPass.js';
import { MAX_CALENDAR_BYTES, readCalendar } from '@visitor-companion/rules/plan/readCalendar.js';
import { useState } from 'react';
import { Button } from '#components/Button';
import { TextInput } from '#components/form/TextField';
import { LiveScanner } from '#components/LiveScanner';
import { Notice } from '#components/Notice';
import { RecordsScreen } from '#components/RecordsScreen';
import { Hint, SectionHeading, Text } from '#components/Text';
import { usePlaces } from '#hooks/usePlaces';
import { useText } from '#hooks/useText';
import { useTrip } from '#hooks/useTrip';
import { errorText } from '#i18n';
import { currentRecords, saveChanges } from '#services/account';
import { creation, update } from '#services/account/changes';
import { readBarcodes } from '#services/barcodes';
import { pickFile } from '#services/pickFile';
import { adding } from '#services/planChanges';
import { files } from '#services/storage/files';
import { Found } from './components/Found';

const FORMATS = ['pdf417', 'aztec', 'qr', 'datamatrix'];

const heldBy = (trip) =>
  Object.fromEntries(
    ['flights', 'stays', 'plan-items'].map((collection) => [
      collection,
      currentRecords(collection).filter((record) => record.trip_id === trip?.id),
    ]),
  );

/** Resolves to the trip's id. Each item is saved before the next is placed among the day's. */
async function saveAdditions(trip, dates, additions) {
  const made = trip ? [] : [creation('trips', dates)];
  const trip_id = (trip ?? made[0]).id;
  const isItem = ({ collection }) => collection === 'plan-items';
  const bookings = additions
    .filter((addition) => !isItem(addition))
    .map(({ collection, values, existing }) =>
      existing ? update(collection, existing.id, values) : creation(collection, { ...values, trip_id }),
    );
  if (made.length + bookings.length) await saveChanges(...made, ...bookings);
  for (const { values } of additions.filter(isItem)) await saveChanges(...adding({ ...values, trip_id }));
  return trip_id;
}

/** Reads a boarding pass or a calendar file on the device, into the trip `tripId` or else into a new one. */
export function BookingImport({ navigation, route: { params = {} } }) {
  const t = useText();
  const { trips, today } = useTrip();
  const { byId, loading } = usePlaces();
  const trip = trips.find(({ id }) => id === params.tripId);
  const [typed, setTyped] = useState('');
  const [found, setFound] = useState();
  const [fault, setFault] = useState();
  const [dropped, setDropped] = useState([]);

  /** True if `read` is something to show. */
  function show(read) {
    const context = { trip, held: heldBy(trip), places: [...byId.values()], today };
    setFault(read.error && read);
    setDropped([]);
    setFound(read.error ? undefined : { ...additionsTo(context, read), repeating: read.repeating });
    return !read.error;
  }
  const readPass = (text) => readBoardingPass(text, trip?.start_date ?? today);

  async function openPicture() {
    const picked = await pickFile('image/*');
    if (!picked) return;
    const passes = (await readBarcodes(picked, { formats: FORMATS })).map(readPass);
    const flights = passes.flatMap((pass) => pass.flights ?? []);
    show(flights.length ? { flights } : (passes[0] ?? { error: 'no_barcode' }));
  }

  async function openCalendar() {
    // Mail programs save calendar files under several types, so the contents decide.
    const picked = await pickFile('*/*');
    if (!picked) return;
    if (picked.size > MAX_CALENDAR_BYTES) show({ error: 'calendar_too_large' });
    else show(readCalendar(new TextDecoder().decode(await files.readPicked(picked))));
  }

  const chosen = found?.additions.filter((_, index) => !dropped.includes(index));
  async function save() {
    const tripId = await saveAdditions(trip, found.dates, chosen);
    navigation.popTo('Bookings', { tripId });
  }

  if (found) {
    const toggle = (index) =>
      setDropped(dropped.includes(index) ? dropped.filter((one) => one !== index) : [...dropped, index]);
    const footer = (
      <>
        <Button disabled={!chosen.length} onPress={save}>
          {t(trip ? 'bookings.import.add' : 'plan.trip.create')}
        </Button>
        <Button kind="text" onPress={() => setFound(undefined)}>
          {t('bookings.import.another')}
        </Button>
      </>
    );
    return (
      <RecordsScreen collection="trips" footer={footer}>
        <Found found={found} isNew={!trip} dropped={dropped} onToggle={toggle} />
      </RecordsScreen>
    );
  }

  return (
    <RecordsScreen collection="trips" loading={loading}>
      {fault ? (
        <Notice tone="danger">{errorText(fault.error, fault)}</Notice>
      ) : (
        <Text soft>{t('bookings.import.private')}</Text>
      )}
      <SectionHeading>{t('bookings.import.calendar')}</SectionHeading>
      <Hint>{t('bookings.import.calendarHint')}</Hint>
      <Button kind="tonal" icon="calendar-import" onPress={openCalendar}>
        {t('bookings.import.openCalendar')}
      </Button>
      <SectionHeading>{t('bookings.import.pass')}</SectionHeading>
      <LiveScanner
        label={t('bookings.import.scan')}
        aim={t('bookings.import.aim')}
        onScan={(text) => show(readPass(text))}
      />
      <Button kind="tonal" icon="image-outline" onPress={openPicture}>
        {t('bookings.import.picture')}
      </Button>
      <TextInput
        label={t('bookings.import.paste')}
        hint={t('bookings.import.pasteHint')}
        value={typed}
        onChange={setTyped}
        autoCorrect={false}
        autoCapitalize="characters"
        leftToRight
        multiline
      />
      <Button kind="secondary" disabled={!typed.trim()} onPress={() => show(readPass(typed))}>
        {t('bookings.import.read')}
      </Button>
    </RecordsScreen>
  );
}
