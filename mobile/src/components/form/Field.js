import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { errorText } from '#i18n';
import { colours, radius, size, space } from '#styles/theme';
import { Hint, Text } from '../Text';

/** A label, a control, and under it the error or the hint. */
export function FieldFrame({ label, hint, error, style, children }) {
  return (
    <View style={[fieldStyles.frame, style]}>
      {label && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="small" role="alert" colour={colours.error}>
          {error}
        </Text>
      ) : (
        hint && <Hint>{hint}</Hint>
      )}
    </View>
  );
}

/** The errors of a list may belong to its parts. The first of them is shown for the whole. */
const firstCode = (error) => error?.message ?? (error && Object.values(error).map(firstCode).find(Boolean));

/**
 * Makes a form's field of an input that takes `value`, `onChange`, `error` and `ref`. The field takes
 * `form` (from `useSchemaForm`) and `name` instead, and `errorValues` for the words of its errors.
 */
export const asField = (Input) =>
  function Field({ form, name, errorValues, ...props }) {
    const {
      field: { value, onChange, ref },
      fieldState: { error },
    } = useController({ control: form.control, name });
    return (
      <Input
        ref={ref}
        value={value}
        onChange={onChange}
        error={error && errorText(firstCode(error), errorValues)}
        {...props}
      />
    );
  };

export const fieldStyles = StyleSheet.create({
  frame: { gap: space.xs },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  wrong: { borderColor: colours.error, borderWidth: 2 },
});
