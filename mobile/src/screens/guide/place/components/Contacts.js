import { useNavigation } from '@react-navigation/native';
import { hostOf, placeLinks } from '@visitor-companion/rules/places/links.js';
import { Platform } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { IconRow, LinkRow } from '#components/Rows';
import { useText } from '#hooks/useText';
import { leftToRight, localised } from '#i18n/format';
import { callNumber, openWebsite } from '#services/links';

export function BookButton({ place }) {
  const t = useText();
  const navigation = useNavigation();
  const { booking: url } = placeLinks(place);
  if (!url) return null;
  // Booking sites refuse to be framed, so a browser gives them a tab.
  const open = () => (Platform.OS === 'web' ? openWebsite(url) : navigation.navigate('WebPage', { url }));
  return (
    <Button icon="calendar-check" onPress={open}>
      {t('places.book')}
    </Button>
  );
}

export function Contacts({ place }) {
  const t = useText();
  const navigation = useNavigation();
  const { phone, lat, lng } = place;
  const { website } = placeLinks(place);
  return (
    <Card>
      {phone ? (
        <LinkRow icon="phone" title={t('common.call')} hint={leftToRight(phone)} onPress={() => callNumber(phone)} />
      ) : null}
      {website && (
        <LinkRow icon="web" title={t('places.website')} hint={hostOf(website)} onPress={() => openWebsite(website)} />
      )}
      <LinkRow
        icon="map-outline"
        title={t('places.showOnMap')}
        hint={localised(place, 'address')}
        onPress={() => navigation.navigate('Map', { lat, lng, name: localised(place, 'name') })}
      />
      {!phone && <IconRow icon="phone-off-outline">{t('places.noPhone')}</IconRow>}
    </Card>
  );
}
