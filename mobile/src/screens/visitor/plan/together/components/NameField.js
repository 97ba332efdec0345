import { TextField } from '#components/form/TextField';
import { useText } from '#hooks/useText';

export function NameField(props) {
  const t = useText();
  return (
    <TextField
      name="display_name"
      label={t('together.name')}
      hint={t('together.nameHint')}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}
