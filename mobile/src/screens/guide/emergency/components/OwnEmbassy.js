import { useNavigation } from '@react-navigation/native';
import { FOREIGN_COUNTRIES } from '@visitor-companion/rules/common/countries.js';
import { useState } from 'react';
import { OptionSheet } from '#components/form/SelectField';
import { HelpLine } from '#components/HelpLine';
import { PhoneRow } from '#components/PhoneRow';
import { LinkRow } from '#components/Rows';
import { SourceLine } from '#components/SourceLine';
import { Hint } from '#components/Text';
import { useGuide } from '#hooks/useGuide';
import { useOwnCountry } from '#hooks/useOwnCountry';
import { useText } from '#hooks/useText';
import { countryName, countryOptions } from '#i18n/countries';
import { toastFailure } from '#services/feedback';

/** The numbers of the visitor's embassy. A guest is asked for their country here, once. */
export function OwnEmbassy() {
  const t = useText();
  const navigation = useNavigation();
  const { country, remember } = useOwnCountry();
  const [asking, setAsking] = useState(false);
  const { items, loading } = useGuide('embassies');
  const embassy = items.find((record) => record.country === country);

  function hint() {
    if (!country) return t('embassy.choose');
    return embassy || loading ? countryName(country) : t('embassy.missing', { country: countryName(country) });
  }
  function pick(code) {
    setAsking(false);
    remember(code).catch(toastFailure);
  }

  return (
    <>
      <LinkRow
        icon="flag"
        title={t('embassy.yours')}
        hint={hint()}
        onPress={() => (country ? navigation.navigate('Embassy') : setAsking(true))}
      />
      {embassy?.emergency_phone && <PhoneRow label={t('embassy.emergencyLine')} number={embassy.emergency_phone} />}
      {embassy?.phone && <PhoneRow label={t('embassy.phone')} number={embassy.phone} />}
      {country && !loading && !embassy?.phone && !embassy?.emergency_phone && (
        <>
          <Hint>{t(embassy ? 'embassy.noPhone' : 'embassy.askGovernment')}</Hint>
          <HelpLine name="government_line" />
        </>
      )}
      <SourceLine {...embassy} />
      {asking && (
        <OptionSheet
          title={t('embassy.choose')}
          options={countryOptions(FOREIGN_COUNTRIES)}
          onPick={pick}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
