import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { IconCircle } from '#components/Icon';
import { Text } from '#components/Text';
import { useLargeText } from '#hooks/useLargeText';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { SECTION_LOOKS } from '#styles/sections';
import { styles } from '../index.styles';

/** Sections with a screen of their own. The rest are lists of places. */
const OWN_SCREENS = {
  permit: 'Permit',
  connect: 'Connect',
  ride: 'Ride',
  transit: 'Transit',
  health: 'Emergency',
  official: 'Updates',
  embassy: 'Embassy',
};

export function SectionTiles() {
  const t = useText();
  const navigation = useNavigation();
  const width = useLargeText() ? '50%' : '33.33%';
  const open = (section) =>
    OWN_SCREENS[section] ? navigation.navigate(OWN_SCREENS[section]) : navigation.navigate('Places', { section });

  return (
    <View style={styles.tiles}>
      {Object.entries(SECTION_LOOKS).map(([section, { icon, tone }]) => (
        <View key={section} style={[styles.cell, { width }]}>
          <Pressable
            role="button"
            onPress={() => open(section)}
            style={({ pressed }) => [styles.tile, pressed && layout.pressed]}
          >
            <IconCircle name={icon} tone={tone} />
            <Text variant="label" centred>
              {t(`sections.${section}`)}
            </Text>
          </Pressable>
        </View>
      ))}
    </View>
  );
}
