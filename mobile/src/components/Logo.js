import { StyleSheet, View } from 'react-native';
import { colours, radius, shadow, size } from '#styles/theme';
import { Icon } from './Icon';

export const Logo = () => (
  <View style={styles.logo}>
    <Icon name="compass-rose" size={size.button} colour={colours.accent} />
  </View>
);

const DIAMETER = 72;

const styles = StyleSheet.create({
  logo: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.card,
    ...shadow.raised,
  },
});
