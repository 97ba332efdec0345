import { View } from 'react-native';
import { Text } from '#components/Text';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';

export const Step = ({ number, children }) => (
  <View style={[layout.row, styles.top]}>
    <Text variant="label" tone="info" centred style={styles.number}>
      {number}
    </Text>
    <View style={[layout.fill, styles.close]}>{children}</View>
  </View>
);
