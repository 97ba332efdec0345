import { NATIONALITIES } from '@visitor-companion/rules/common/countries.js';
import { DOCUMENT_KINDS, slotOf, splitPath, travellersOf } from '@visitor-companion/rules/permit/travellers.js';
import { DateField } from '#components/form/DateField';
import { SelectField } from '#components/form/SelectField';
import { TextField } from '#components/form/TextField';
import { DocumentRow } from '#components/permit/DocumentRow';
import { pathLabel } from '#components/permit/words';
import { useDocuments } from '#hooks/useDocuments';
import { countryOptions } from '#i18n/countries';
import { attachDocument } from '#services/permit/documents';
import { faultValues } from './Faults';
import { TypedDateField } from './TypedDateField';

/** The input for the answer or document at `path`. */
export function CorrectedField({ application, form, path, answers, today }) {
  const documents = useDocuments(application);
  const { field } = splitPath(path);
  const label = pathLabel(travellersOf(application), path);
  const props = { form, name: path, label, errorValues: faultValues(answers) };

  if (DOCUMENT_KINDS.includes(field)) {
    const attach = (picked) => attachDocument(application, slotOf(application, path), picked);
    return <DocumentRow application={application} document={documents[path]} label={label} onPick={attach} />;
  }
  if (field === 'nationality') return <SelectField {...props} options={countryOptions(NATIONALITIES)} />;
  if (field === 'date_of_birth') return <TypedDateField {...props} exampleYear={1985} />;
  if (field === 'passport_expiry') return <TypedDateField {...props} exampleYear={Number(today.slice(0, 4)) + 5} />;
  if (field.endsWith('_date')) return <DateField {...props} min={today} />;
  const isNumber = field === 'passport_number';
  return (
    <TextField
      {...props}
      multiline={field === 'stay_address'}
      leftToRight={isNumber}
      autoCapitalize={isNumber ? 'characters' : 'words'}
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
