import { CheckField, ChoiceField } from '#components/form/ChoiceField';
import { DateField } from '#components/form/DateField';
import { SelectField } from '#components/form/SelectField';
import { TextField, VERBATIM } from '#components/form/TextField';
import { useText } from '#hooks/useText';
import { countryOptions } from '#i18n/countries';
import { choiceLabel, fieldHint, fieldLabel } from '../labels';
import { CheckedOnField, InstantField } from './DateFields';
import { HoursField } from './HoursField';
import { PhotosField } from './PhotosField';
import { PlacesField } from './PlacesField';
import { SpecialHoursField } from './SpecialHoursField';
import { StepsField } from './StepsField';

const MOST_CHIPS = 3;
const NUMBER = { leftToRight: true, inputMode: 'decimal' };

const TEXT_FORMATS = {
  multiline: { multiline: true },
  uri: { ...VERBATIM, inputMode: 'url' },
  'uri-template': { ...VERBATIM, multiline: true },
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { ...VERBATIM, inputMode: 'tel' },
  decimal: NUMBER,
};

const CONTROLS = {
  date: DateField,
  'date-time': InstantField,
  hours: HoursField,
  'special-hours': SpecialHoursField,
  places: PlacesField,
  steps: StepsField,
};

/** Maps give a position as `25.28, 51.53`. Pasted into either box, it fills both. */
function CoordinateField({ form, name, ...props }) {
  function change(text) {
    const pair = /^\s*(\d+\.\d+)\s*[, ]\s*(\d+\.\d+)\s*$/.exec(text);
    const changes = pair ? { lat: pair[1], lng: pair[2] } : { [name]: text };
    form.fill(changes);
    if (form.formState.isSubmitted) form.trigger(['lat', 'lng']);
  }
  return <TextField form={form} name={name} {...props} {...NUMBER} onChange={change} />;
}

/** The control for one `field` of a schema, by its type and format. `values` narrows its choices. */
export function SchemaField({ collection, field, values, onUploading, ...props }) {
  const t = useText();
  const { type, oneOf, nullable, optional, meta: { format } = {} } = field.describe();
  const label = fieldLabel(props.name);
  const common = { ...props, label: optional ? label : `${label} *`, hint: fieldHint(collection, props.name) };
  const Control = props.name === 'checked_on' ? CheckedOnField : CONTROLS[format];

  if (Control) return <Control {...common} />;
  if (format === 'photos') return <PhotosField {...common} onUploading={onUploading} />;
  if (format === 'coordinate') return <CoordinateField {...common} />;
  if (format === 'country') return <SelectField {...common} options={countryOptions(oneOf)} />;
  if (type === 'boolean') return <CheckField {...common} />;
  if (oneOf.length === 0) return <TextField {...common} {...(type === 'number' ? NUMBER : TEXT_FORMATS[format])} />;

  const options = (values ?? oneOf).map((value) => ({ value, label: choiceLabel(props.name, value) }));
  if (nullable) options.unshift({ value: null, label: t('editor.choices.none') });
  return oneOf.length > MOST_CHIPS ? (
    <SelectField {...common} options={options} />
  ) : (
    <ChoiceField {...common} options={options} />
  );
}
