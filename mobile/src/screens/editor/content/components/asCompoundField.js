import { useController } from 'react-hook-form';
import { errorText } from '#i18n';

const firstCode = (error) => error?.message ?? (error && Object.values(error).map(firstCode).find(Boolean));

/** As `asField`, for a list whose errors may belong to its parts: the first of them is shown for the whole. */
export const asCompoundField = (Input) =>
  function CompoundField({ form, name, ...props }) {
    const { field, fieldState } = useController({ control: form.control, name });
    const code = firstCode(fieldState.error);
    return <Input value={field.value} onChange={field.onChange} error={code && errorText(code)} {...props} />;
  };
