import { View } from 'react-native';
import { Icon } from '#components/Icon';
import { Text } from '#components/Text';
import { colours, size } from '#styles/theme';
import { styles } from '../index.styles';

/** A stop's number, as on the map. What is not on the map has none. */
export const Badge = ({ number }) => (
  <View style={[styles.badge, !number && styles.noteBadge]}>
    {number ? (
      <Text variant="label" colour={colours.onPrimary}>
        {number}
      </Text>
    ) : (
      <Icon name="note-text-outline" size={size.iconSmall} />
    )}
  </View>
);
