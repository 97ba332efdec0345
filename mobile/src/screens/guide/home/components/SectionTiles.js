import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { IconCircle } from '#components/Icon';
import { openSection } from '#components/openScreen';
import { Text } from '#components/Text';
import { useLargeText } from '#hooks/useLargeText';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { SECTION_LOOKS } from '#styles/sections';
import { styles } from '../index.styles';

export function SectionTiles() {
  const t = useText();
  const navigation = useNavigation();
  const width = useLargeText() ? '50%' : '33.33%';

  return (
    <View style={styles.tiles}>
      {Object.entries(SECTION_LOOKS).map(([section, { icon, tone }]) => (
        <View key={section} style={[styles.cell, { width }]}>
          <Pressable
            role="button"
            onPress={() => openSection(navigation, section)}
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
