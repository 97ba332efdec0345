import { COUNTRIES } from '@visitor-companion/rules/common/countries.js';
import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Card } from '#components/Card';
import { DateInput } from '#components/form/DateField';
import { SelectInput } from '#components/form/SelectField';
import { SectionHeading } from '#components/Text';
import { useGuestVisit } from '#hooks/useGuestVisit';
import { useText } from '#hooks/useText';
import { countryOptions } from '#i18n/countries';
import { savePreferences } from '#services/preferences';
import { styles } from '../index.styles';

/** Each answer is kept as it is given, so there is nothing to submit and any of them can be skipped. */
export function VisitCard() {
  const t = useText();
  const visit = useGuestVisit();
  const countries = useMemo(() => countryOptions(COUNTRIES), []);
  const today = qatarDate(new Date());
  const field = (name) => ({
    label: t(`auth.visit.${name}`),
    value: visit[name] ?? null,
    onChange: (value) => savePreferences({ visit: { ...visit, [name]: value } }),
  });
  const backwards = visit.start_date && visit.end_date && visit.end_date < visit.start_date;

  return (
    <Card>
      <SectionHeading variant="strong">{t('auth.visit.title')}</SectionHeading>
      <SelectInput {...field('nationality')} options={countries} />
      <View style={styles.dates}>
        <DateInput {...field('start_date')} style={styles.date} />
        <DateInput
          {...field('end_date')}
          min={visit.start_date ?? today}
          error={backwards && t('auth.visit.backwards')}
          style={styles.date}
        />
      </View>
    </Card>
  );
}
