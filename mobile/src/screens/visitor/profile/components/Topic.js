import { View } from 'react-native';
import { IconCircle } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { size, space } from '../../../../styles/theme';
import { styles } from '../index.styles';

/** A heading and a few sentences beside an icon. */
export function Topic({ icon, title, children }) {
  return (
    <View style={styles.topic}>
      <IconCircle name={icon} size={size.touch - space.xs} />
      <View style={styles.topicWords}>
        <Text variant="strong" level={2}>
          {title}
        </Text>
        <Text variant="small" soft>
          {children}
        </Text>
      </View>
    </View>
  );
}
