import { check } from '@visitor-companion/rules/common/check.js';
import { NATIONALITIES } from '@visitor-companion/rules/common/countries.js';
import { daysBetween } from '@visitor-companion/rules/common/dates.js';
import { integer, record } from '@visitor-companion/rules/common/fields.js';
import { entryRule, MAX_STAY_DAYS } from '@visitor-companion/rules/entry/rule.js';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { CheckInput } from '#components/form/ChoiceField';
import { SelectInput } from '#components/form/SelectField';
import { TextInput } from '#components/form/TextField';
import { Notice } from '#components/Notice';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { WebsiteButton } from '#components/WebsiteButton';
import { useGuestVisit } from '#hooks/useGuestVisit';
import { useGuide, useNote } from '#hooks/useGuide';
import { useNationality } from '#hooks/useNationality';
import { useText } from '#hooks/useText';
import { countryName, countryOptions } from '#i18n/countries';
import { layout } from '#styles/layout';
import { Answer } from './components/Answer';

const VISITORS = NATIONALITIES.filter((code) => code !== 'QA');
const staySchema = record({ days: integer(1, MAX_STAY_DAYS) });

export default function EntryRule({ navigation }) {
  const t = useText();
  const { items, loading } = useGuide('entry-rules');
  const portal = useNote('official_portal');
  const own = useNationality();
  const { start_date, end_date } = useGuestVisit();
  const planned = start_date && end_date ? daysBetween(start_date, end_date) + 1 : undefined;
  const [{ nationality = own, days = planned, gccResident, stopover }, setAsked] = useState({});
  const ask = (name) => (value) => setAsked((asked) => ({ ...asked, [name]: value }));
  const options = useMemo(() => countryOptions(VISITORS), []);

  const stay = check(staySchema, { days: stopover ? null : days });
  const answer =
    VISITORS.includes(nationality) && entryRule(items, { nationality, days: stay.value?.days, gccResident, stopover });
  const needless = ['none', 'waiver'].includes(answer.kind);
  const apply = answer && (
    <Button kind={needless ? 'secondary' : undefined} onPress={() => navigation.replace('PermitWizard')}>
      {t(needless ? 'entry.applyAnyway' : 'entry.apply')}
    </Button>
  );
  const openPortal = portal?.url && <WebsiteButton url={portal.url}>{t('permit.intro.portal')}</WebsiteButton>;

  return (
    <Screen loading={loading} footer={apply}>
      <SelectInput label={t('entry.nationality')} options={options} value={nationality} onChange={ask('nationality')} />
      <View style={layout.wrap}>
        <CheckInput label={t('entry.gccResident')} value={gccResident} onChange={ask('gccResident')} />
        <CheckInput label={t('entry.stopover')} value={stopover} onChange={ask('stopover')} />
      </View>
      {!stopover && (
        <TextInput
          label={t('entry.days')}
          hint={t('entry.daysHint')}
          error={stay.fields && t('entry.badDays', { most: MAX_STAY_DAYS })}
          value={days}
          onChange={ask('days')}
          inputMode="numeric"
          leftToRight
        />
      )}
      {answer ? (
        [...answer.others, answer].map((each) => {
          const subject = each.rule?.country ?? nationality;
          return <Answer key={subject} subject={countryName(subject)} answer={each} />;
        })
      ) : (
        <EmptyState icon="passport" title={t('entry.choose')}>
          {t('entry.chooseHint')}
        </EmptyState>
      )}
      <Notice actions={openPortal}>{t('entry.changes')}</Notice>
    </Screen>
  );
}
