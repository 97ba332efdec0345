import { ANSWER_FIELDS } from '@visitor-companion/rules/permit/answers.js';
import { useText } from '#hooks/useText';
import { t } from '#i18n';
import { countryName } from '#i18n/countries';
import { formatDate, leftToRight } from '#i18n/format';
import { Detail } from '../Rows';

const FORMATS = {
  date_of_birth: formatDate,
  nationality: countryName,
  passport_number: leftToRight,
  passport_expiry: formatDate,
  arrival_date: formatDate,
  departure_date: formatDate,
};

/** One answer as people read it. */
export function answerText(application, field) {
  const value = application[field];
  if (value) return FORMATS[field]?.(value) ?? value;
  return t(field === 'given_names' && application.surname ? 'permit.noGivenNames' : 'permit.notAnswered');
}

/** An application's answers under their labels. `actionFor(field)` gives a control to go beside each. */
export function Answers({ application, fields = ANSWER_FIELDS, actionFor }) {
  const text = useText();
  return fields.map((field) => (
    <Detail key={field} label={text(`permit.fields.${field}`)} action={actionFor?.(field)}>
      {answerText(application, field)}
    </Detail>
  ));
}
