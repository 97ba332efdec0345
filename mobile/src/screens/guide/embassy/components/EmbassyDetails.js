import { useNavigation } from '@react-navigation/native';
import { hasPosition } from '@visitor-companion/rules/map/view.js';
import { hostOf } from '@visitor-companion/rules/places/links.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { HelpLine } from '#components/HelpLine';
import { IconButton } from '#components/IconButton';
import { MapPanel } from '#components/map/MapPanel';
import { Notice } from '#components/Notice';
import { PhoneRow } from '#components/PhoneRow';
import { Detail } from '#components/Rows';
import { SourceLine } from '#components/SourceLine';
import { SectionHeading, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { countryName } from '#i18n/countries';
import { leftToRight, localised } from '#i18n/format';
import { callNumber, openWebsite, writeEmail } from '#services/links';
import { layout } from '#styles/layout';
import { size, tones } from '#styles/theme';

const MAP_HEIGHT = size.button * 4;

export function EmbassyDetails({ embassy }) {
  const t = useText();
  const navigation = useNavigation();
  const { id, lat, lng, phone, emergency_phone: emergencyPhone, email, url, hours } = embassy;
  const name = t('embassy.of', { country: countryName(embassy.country) });
  const located = hasPosition(embassy);
  const unknown = t('common.notKnown');

  const link = (label, value, icon, verb, open, shown = value) => (
    <Detail
      label={label}
      action={value && <IconButton icon={icon} ground={tones.info.tint} label={verb} onPress={() => open(value)} />}
    >
      {value ? leftToRight(shown) : unknown}
    </Detail>
  );

  return (
    <>
      <SectionHeading>{name}</SectionHeading>
      {located && <MapPanel markers={[{ id, lat, lng, title: name }]} height={MAP_HEIGHT} />}
      {!located && <Notice tone="neutral">{t('embassy.noPosition')}</Notice>}
      {located && embassy.approximate && (
        <Notice tone="warning" title={t('map.unconfirmed')}>
          {t('embassy.checkFirst')}
        </Notice>
      )}
      {(phone || located) && (
        <View style={layout.wrap}>
          {phone && (
            <Button icon="phone" style={layout.half} onPress={() => callNumber(phone)}>
              {t('common.call')}
            </Button>
          )}
          {located && (
            <Button
              kind="secondary"
              icon="directions"
              style={layout.half}
              onPress={() => navigation.navigate('Route', { lat, lng, name })}
            >
              {t('common.directions')}
            </Button>
          )}
        </View>
      )}
      <Card tone="info">
        <Detail label={t('embassy.address')}>{localised(embassy, 'address') || unknown}</Detail>
        <PhoneRow label={t('embassy.phone')} number={phone} />
        <PhoneRow label={t('embassy.emergencyLine')} number={emergencyPhone} />
        {link(t('embassy.email'), email, 'email-outline', t('embassy.write'), writeEmail)}
        {link(t('embassy.website'), url, 'open-in-new', t('embassy.visit'), openWebsite, url && hostOf(url))}
        <Detail label={t('embassy.hours')}>{hours ?? unknown}</Detail>
      </Card>
      {!phone && !emergencyPhone && (
        <Card>
          <Text soft>{t('embassy.noPhone')}</Text>
          <HelpLine name="government_line" />
        </Card>
      )}
      <SourceLine {...embassy} />
    </>
  );
}
