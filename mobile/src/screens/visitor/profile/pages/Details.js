import { profileSchema } from '@visitor-companion/rules/account/schemas.js';
import { NATIONALITIES } from '@visitor-companion/rules/common/countries.js';
import { useMemo } from 'react';
import { SelectField } from '#components/form/SelectField';
import { TextField } from '#components/form/TextField';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { countryOptions } from '#i18n/countries';
import { updateUser } from '#services/session';
import { FormPage } from '../components/FormPage';

export function Details() {
  const t = useText();
  const { display_name, nationality } = useSession().user;
  const form = useSchemaForm(profileSchema, {
    // A change from another device reaches the fields that have not been touched here.
    values: { display_name: display_name ?? '', nationality },
    resetOptions: { keepDirtyValues: true },
  });
  const options = useMemo(() => [{ value: null, label: t('profile.notGiven') }, ...countryOptions(NATIONALITIES)], [t]);
  const save = form.submit(updateUser);

  return (
    <FormPage form={form} onSave={save} done={t('profile.saved')}>
      <TextField
        form={form}
        name="display_name"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={save}
      />
      <SelectField
        form={form}
        name="nationality"
        label={t('profile.nationality')}
        hint={t('profile.nationalityHint')}
        options={options}
      />
    </FormPage>
  );
}
