import { FOREIGN_COUNTRIES } from '@visitor-companion/rules/common/countries.js';
import { useMemo } from 'react';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { SelectInput } from '#components/form/SelectField';
import { HelpLine } from '#components/HelpLine';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { SectionHeading, Text } from '#components/Text';
import { useGuide } from '#hooks/useGuide';
import { useOwnCountry } from '#hooks/useOwnCountry';
import { useText } from '#hooks/useText';
import { countryName, countryOptions } from '#i18n/countries';
import { toastFailure } from '#services/feedback';
import { EmbassyDetails } from './components/EmbassyDetails';

export default function Embassy({ navigation, route }) {
  const t = useText();
  const { items, loading } = useGuide('embassies');
  const { country: own, remember } = useOwnCountry();
  const country = [route.params?.country?.toUpperCase(), own].find((code) => FOREIGN_COUNTRIES.includes(code));
  const embassy = items.find((record) => record.country === country);

  // The visitor's own country, then those in the guide, then the rest.
  const options = useMemo(() => {
    const listed = new Set(items.map((record) => record.country));
    const all = countryOptions(FOREIGN_COUNTRIES);
    const others = all.filter(({ value }) => value !== own);
    return [
      ...all.filter(({ value }) => value === own).map((option) => ({ ...option, hint: t('embassy.yourCountry') })),
      ...others.filter(({ value }) => listed.has(value)),
      ...others
        .filter(({ value }) => !listed.has(value))
        .map((option) => ({ ...option, hint: t('embassy.notListed') })),
    ];
  }, [items, own, t]);

  // Only a first choice is taken as the visitor's own, since a later one may be a companion's.
  function choose(code) {
    navigation.setParams({ country: code });
    if (!own) remember(code).catch(toastFailure);
  }

  return (
    <Screen loading={loading}>
      <SelectInput label={t('embassy.country')} options={options} value={country} onChange={choose} />
      {remember && country && country !== own && (
        <Button small kind="tonal" icon="flag" onPress={() => remember(country)}>
          {t('embassy.makeMine')}
        </Button>
      )}
      {!country && (
        <EmptyState icon="flag" title={t('embassy.choose')}>
          {t('embassy.chooseHint')}
        </EmptyState>
      )}
      {embassy && <EmbassyDetails embassy={embassy} />}
      {country && !embassy && (
        <Card tone="neutral">
          <SectionHeading>{t('embassy.missing', { country: countryName(country) })}</SectionHeading>
          <Text soft>{t('embassy.askGovernment')}</Text>
          <HelpLine name="government_line" />
        </Card>
      )}
    </Screen>
  );
}
