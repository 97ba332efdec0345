import { useNavigation } from '@react-navigation/native';
import { Card } from '#components/Card';
import { PhoneRow } from '#components/PhoneRow';
import { LinkRow } from '#components/Rows';
import { useGuide } from '#hooks/useGuide';
import { useNationality } from '#hooks/useNationality';
import { useText } from '#hooks/useText';
import { countryName } from '#i18n/countries';

export function OwnEmbassy() {
  const t = useText();
  const navigation = useNavigation();
  const country = useNationality();
  const { items, loading } = useGuide('embassies');
  const embassy = items.find((record) => record.country === country);

  function hint() {
    if (!country) return t('embassy.choose');
    return embassy || loading ? countryName(country) : t('embassy.missing', { country: countryName(country) });
  }

  return (
    <Card>
      <LinkRow icon="flag" title={t('embassy.yours')} hint={hint()} onPress={() => navigation.navigate('Embassy')} />
      {embassy?.emergency_phone && <PhoneRow label={t('embassy.emergencyLine')} number={embassy.emergency_phone} />}
      {embassy?.phone && <PhoneRow label={t('embassy.phone')} number={embassy.phone} />}
    </Card>
  );
}
