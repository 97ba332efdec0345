import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useText } from '#hooks/useText';
import { colours, radius, size, space, type } from '#styles/theme';
import { inputAlignment } from './form/inputAlignment';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchBox({ label, value, onChange, style, ...props }) {
  const t = useText();
  const [focused, setFocused] = useState(false);
  const name = label ?? t('common.search');
  return (
    <View style={[styles.box, focused && styles.focused, style]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={name}
        placeholder={name}
        placeholderTextColor={colours.textSoft}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={100}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.input, inputAlignment()]}
        {...props}
      />
      {value ? (
        <IconButton icon="close" label={t('common.clear')} colour={colours.textSoft} onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.accent, outlineColor: colours.accent, outlineStyle: 'solid', outlineWidth: 1 },
  input: {
    // The whole box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    fontSize: type.body.fontSize,
    color: colours.text,
  },
});
