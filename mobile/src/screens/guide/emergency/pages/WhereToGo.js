import { AGES, whereToGo } from '@visitor-companion/rules/emergency/whereToGo.js';
import { useMemo } from 'react';
import { Card } from '#components/Card';
import { ChipBar, ChipChoice } from '#components/Chips';
import { HelpLine } from '#components/HelpLine';
import { LocationPrompt } from '#components/LocationPrompt';
import { Notice } from '#components/Notice';
import { LinkRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { SourceLine } from '#components/SourceLine';
import { Hint, Text } from '#components/Text';
import { useCurrentStay } from '#hooks/useBookings';
import { useGuide } from '#hooks/useGuide';
import { useLocation } from '#hooks/useLocation';
import { useNow } from '#hooks/useNow';
import { useStreets } from '#hooks/useStreets';
import { useText } from '#hooks/useText';
import { AGE_ICONS } from '../components/AdultOrChild';
import { CallNow } from '../components/CallNow';
import { CarePlace } from '../components/CarePlace';

/** Where an adult or a child can be seen now. It asks nothing about the illness. */
export function WhereToGo({ navigation, route }) {
  const t = useText();
  const age = AGES.find((one) => one === route.params?.age) ?? AGES[0];
  const { items: places, loading } = useGuide('places');
  const location = useLocation();
  const { fix } = location;
  const stay = useCurrentStay();
  const streets = useStreets();
  const at = useNow(60);
  const { from, entries } = useMemo(
    () => whereToGo({ places, age, fix, stay, at, streets }),
    [places, age, fix, stay, at, streets],
  );
  const ages = AGES.map((value) => ({ value, label: t(`care.ages.${value}`), icon: AGE_ICONS[value] }));
  const top = (
    <ChipBar>
      <ChipChoice options={ages} value={age} onChange={(chosen) => navigation.setParams({ age: chosen })} />
    </ChipBar>
  );

  return (
    <Screen top={top} floating={<CallNow />} loading={loading}>
      <Notice tone="danger" title={t('care.callFirst')}>
        {t('care.signs')}
      </Notice>
      <LocationPrompt location={location} />
      <Hint>{`${t(`care.from.${from}`)} ${t(streets ? 'care.byRoad' : 'care.estimated')}`}</Hint>
      {entries.map((entry) => (
        <CarePlace key={entry.place.id} {...entry} />
      ))}
      {!entries.length && <Notice tone="warning">{t('nearest.none.departments')}</Notice>}
      <Card>
        <Text>{t('care.unsure')}</Text>
        <HelpLine name="health_line" />
        <LinkRow
          icon="translate"
          title={t('phrases.title')}
          onPress={() => navigation.navigate('Phrases', { topic: age === 'children' ? 'child' : 'ambulance' })}
        />
        <LinkRow
          icon="card-account-details"
          title={t('medical.title')}
          onPress={() => navigation.navigate('MedicalCard')}
        />
      </Card>
      <SourceLine source={t('care.signsSource')} />
    </Screen>
  );
}
