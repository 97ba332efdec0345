import { View } from 'react-native';
import { Hint, Text } from '#components/Text';
import { layout } from '#styles/layout';

/** A heading and a few words beside a `picture`. `style` arranges the two. */
export function Topic({ picture, title, variant = 'strong', style, children }) {
  return (
    <View style={style}>
      {picture}
      <View style={layout.fill}>
        <Text variant={variant} level={2}>
          {title}
        </Text>
        <Hint>{children}</Hint>
      </View>
    </View>
  );
}
