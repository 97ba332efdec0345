import { useNavigation } from '@react-navigation/native';
import { nearestHelp } from '@visitor-companion/rules/emergency/nearestHelp.js';
import { emergencyNumber } from '@visitor-companion/rules/emergency/numbers.js';
import { useMemo } from 'react';
import { Card } from '#components/Card';
import { HelpLine } from '#components/HelpLine';
import { MapPanel } from '#components/map/MapPanel';
import { Notice } from '#components/Notice';
import { Spinner } from '#components/StateViews';
import { SectionHeading, Text } from '#components/Text';
import { useGuide } from '#hooks/useGuide';
import { useNow } from '#hooks/useNow';
import { useText } from '#hooks/useText';
import { i18n } from '#i18n';
import { localised } from '#i18n/format';
import { tones } from '#styles/theme';
import { MAP_HEIGHT, styles } from '../index.styles';
import { HelpPlace } from './HelpPlace';

const GROUP_TONES = { departments: 'danger', pharmacies: 'success', stations: 'info' };

/** Each group's entries with a `marker`, numbered in the order of the page. */
function numbered(help) {
  let count = 0;
  return Object.entries(GROUP_TONES).map(([name, tone]) => ({
    name,
    tone,
    entries: help[name].map((entry) => {
      const { id, lat, lng } = entry.place;
      const label = String((count += 1));
      const marker = { id: `${label} ${id}`, placeId: id, lat, lng, label, colour: tones[tone].text };
      return { ...entry, marker: { ...marker, title: localised(entry.place, 'name') } };
    }),
  }));
}

export function NearestHelp({ fix }) {
  const t = useText();
  const navigation = useNavigation();
  const { items: places, loading } = useGuide('places');
  const services = useGuide('emergency').items;
  const at = useNow(60);
  const help = useMemo(
    () => nearestHelp({ places, services, fix, at, language: i18n.language }),
    [places, services, fix, at],
  );
  if (loading) return <Spinner />;

  const groups = numbered(help);
  const markers = groups.flatMap(({ entries }) => entries.map(({ marker }) => marker));
  // Few stations publish a number of their own, and help is sent only through the emergency one.
  const phoneOf = ({ place, kind }, group) =>
    place.phone ?? (group === 'pharmacies' ? undefined : emergencyNumber(services, kind ?? 'ambulance'));

  return (
    <>
      <SectionHeading style={styles.heading}>{t(help.measured ? 'nearest.title' : 'nearest.inDoha')}</SectionHeading>
      {!help.measured && <Notice tone="neutral">{t('nearest.unmeasured')}</Notice>}
      <MapPanel
        markers={markers}
        you={fix}
        height={MAP_HEIGHT}
        onPressMarker={({ placeId }) => navigation.navigate('Place', { id: placeId })}
      />
      {groups.flatMap(({ name, tone, entries }) => [
        <Text key={name} variant="strong" level={3} style={styles.heading}>
          {t(`nearest.groups.${name}`)}
        </Text>,
        ...entries.map((entry) => (
          <HelpPlace key={entry.marker.id} {...entry} tone={tone} phone={phoneOf(entry, name)} />
        )),
        (name === 'pharmacies' ? !entries.some(({ place }) => place.open_24_7) : !entries.length) && (
          <Card key={`no ${name}`} tone="neutral">
            <Text>{t(`nearest.none.${name}`)}</Text>
            {name === 'pharmacies' && <HelpLine name="health_line" />}
          </Card>
        ),
      ])}
    </>
  );
}
