import { useNavigation } from '@react-navigation/native';
import { stayOfPermit, tripOfPermit } from '@visitor-companion/rules/permit/trip.js';
import { tripSchema } from '@visitor-companion/rules/plan/schemas.js';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { showPlan } from '#components/plan/showPlan';
import { SectionHeading, Text } from '#components/Text';
import { useGuide } from '#hooks/useGuide';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { saveChanges } from '#services/account';
import { creation } from '#services/account/changes';

function Offer({ application, values }) {
  const t = useText();
  const navigation = useNavigation();
  const places = useGuide('places');

  async function make() {
    const trip = creation('trips', { ...values, name: t('family.trip.name') });
    await saveChanges(trip, creation('stays', { ...stayOfPermit(application, places.items), trip_id: trip.id }));
    showPlan(navigation, { tripId: trip.id });
  }
  return (
    <Card>
      <SectionHeading>{t('family.trip.title')}</SectionHeading>
      <Text soft>{t('family.trip.body')}</Text>
      <Button kind="tonal" icon="calendar-plus" disabled={places.loading} onPress={make}>
        {t('family.trip.make')}
      </Button>
    </Card>
  );
}

/** Offers to make an approved application's trip, unless the visitor has one on those days. */
export function TripOffer({ application }) {
  const { items: trips, loading } = useRecords('trips');
  const values = tripOfPermit(application);
  const planned = trips.some((trip) => trip.start_date <= values.end_date && trip.end_date >= values.start_date);
  return loading || planned || !tripSchema.isValidSync(values) ? null : (
    <Offer application={application} values={values} />
  );
}
