import { PlaceRow } from './PlaceRow';

/** Screen's `list` for `[{place, km}]`. */
export const placeRows = (rows, at) => ({
  data: rows,
  keyExtractor: ({ place }) => place.id,
  renderItem: ({ item }) => <PlaceRow place={item.place} km={item.km} at={at} />,
});
