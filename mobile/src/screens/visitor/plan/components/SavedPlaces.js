import { View } from 'react-native';
import { Card } from '#components/Card';
import { IconButton } from '#components/IconButton';
import { itemWords } from '#components/plan/words';
import { Hint, SectionHeading, Text } from '#components/Text';
import { usePlaces } from '#hooks/usePlaces';
import { useText } from '#hooks/useText';
import { formatDay } from '#i18n/format';
import { layout } from '#styles/layout';
import { colours } from '#styles/theme';

/** The items that wait with no day. One tap puts one on `day`. */
export function SavedPlaces({ saved, day, actions, onMenu }) {
  const t = useText();
  const { byId } = usePlaces();
  if (!saved.length) return null;
  return (
    <Card testID="saved-places">
      <View>
        <SectionHeading variant="strong">{t('planner.saved.title')}</SectionHeading>
        <Hint>{t('planner.saved.hint')}</Hint>
      </View>
      {saved.map((item) => {
        const { title: name } = itemWords(item, byId.get(item.place_id));
        return (
          <View key={item.id} style={layout.row}>
            <Text style={layout.fill} numberOfLines={2}>
              {name}
            </Text>
            <IconButton
              icon="calendar-plus"
              label={t('planner.saved.add', { name, day: formatDay(day) })}
              onPress={() => actions.moveToDay(item.id, day)}
            />
            <IconButton
              icon="dots-vertical"
              colour={colours.textSoft}
              label={t('plan.menu.open', { name })}
              onPress={() => onMenu(item.id)}
            />
          </View>
        );
      })}
    </Card>
  );
}
