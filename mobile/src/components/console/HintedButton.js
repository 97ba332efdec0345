import { Platform, View } from 'react-native';
import { IconButton } from '../IconButton';

/** An IconButton with the browser's own tooltip. Paper's would put a second, nameless tab stop before it. */
export function HintedButton({ label, hint = label, ...props }) {
  function setTooltip(element) {
    if (Platform.OS === 'web') element?.setAttribute('title', hint);
  }
  return (
    <View ref={setTooltip}>
      <IconButton label={label} {...props} />
    </View>
  );
}
