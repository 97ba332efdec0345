import { useNavigation } from '@react-navigation/native';
import { LIST_LIMIT } from '@visitor-companion/rules/places/catalogue.js';
import { LIST_RADIUS_KM } from '@visitor-companion/rules/places/list.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { EmptyState } from '#components/StateViews';
import { Hint } from '#components/Text';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';

/** Says what the list leaves out, and how to reach it. */
export function ListEnd({ count, measured, filters: { query, subcategory, openNow, alwaysOpen }, onClear }) {
  const t = useText();
  const navigation = useNavigation();
  const q = [query.trim(), subcategory && t(`subcategories.${subcategory}`)].filter(Boolean).join(' ');
  const filtered = Boolean(q) || openNow || alwaysOpen;
  const limits = [
    measured && t('places.withinRange', { km: LIST_RADIUS_KM }),
    count === LIST_LIMIT && t('places.capped', { limit: LIST_LIMIT }),
    (openNow || alwaysOpen) && t('places.unknownLeftOut'),
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <View style={layout.stack}>
      {count === 0 ? (
        <EmptyState
          icon="map-search-outline"
          title={t(filtered ? 'common.noMatches' : 'places.none')}
          action={filtered && { label: t('places.clearFilters'), onPress: onClear }}
        >
          {limits}
        </EmptyState>
      ) : (
        Boolean(limits) && <Hint centred>{limits}</Hint>
      )}
      <Button kind="text" small icon="magnify" onPress={() => navigation.navigate('Search', q ? { q } : undefined)}>
        {t('places.searchAll')}
      </Button>
    </View>
  );
}
