import { StyleSheet } from 'react-native';
import { TextInput as PaperInput } from 'react-native-paper';
import { colours, size, space } from '#styles/theme';
import { asField, FieldFrame } from './Field';
import { inputAlignment } from './inputAlignment';

/** Props for text that must stay as it is typed, such as a password or an address on the web. */
export const VERBATIM = { leftToRight: true, autoCapitalize: 'none', autoCorrect: false };

/** `leftToRight` is for numbers, codes and addresses, which keep their order in Arabic. */
export function TextInput({ label, hint, error, value, onChange, leftToRight, multiline, style, ...props }) {
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <PaperInput
        mode="outlined"
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        value={String(value ?? '')}
        onChangeText={onChange}
        multiline={multiline}
        placeholderTextColor={colours.textSoft}
        style={[styles.input, !multiline && styles.line]}
        contentStyle={[styles.content, inputAlignment(), multiline && styles.lines, leftToRight && styles.leftToRight]}
        {...props}
      />
    </FieldFrame>
  );
}

export const TextField = asField(TextInput);

const styles = StyleSheet.create({
  input: { backgroundColor: colours.card },
  line: { height: size.button },
  content: { minWidth: 0 },
  lines: { minHeight: size.button * 2, paddingTop: space.md, paddingBottom: space.md },
  leftToRight: { writingDirection: 'ltr' },
});
