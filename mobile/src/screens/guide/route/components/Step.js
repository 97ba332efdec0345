import { View } from 'react-native';
import { Icon } from '#components/Icon';
import { Hint, Text } from '#components/Text';
import { colours } from '#styles/theme';
import { styles } from '../index.styles';

/** An icon on a rail, and words that are read as one. `colour` is that of a line ridden; `more` may hold controls. */
export function Step({ icon, mirrored, title, facts = [], colour, last, more, testID, children }) {
  const known = facts.filter(Boolean);
  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <Icon name={icon} colour={colours.text} mirrored={mirrored} />
        {!last && <View style={[styles.track, colour && [styles.ridden, { backgroundColor: colour }]]} />}
      </View>
      <View style={styles.beside}>
        <View accessible testID={testID} style={styles.words}>
          <Text variant="strong">{title}</Text>
          {children}
          {known.length > 0 && <Hint>{known.join(' · ')}</Hint>}
        </View>
        {more}
      </View>
    </View>
  );
}
