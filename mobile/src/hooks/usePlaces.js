import { createCatalogue } from '@visitor-companion/rules/places/catalogue.js';
import { useGuide } from './useGuide';

// Every screen shares one catalogue, so an index is built once for each change of the collection.
const catalogues = new WeakMap();

function catalogueOf(items, loading) {
  if (!catalogues.has(items)) catalogues.set(items, Object.assign(createCatalogue(items), { loading }));
  return catalogues.get(items);
}

/**
 * `loading` and the catalogue of rules/places/catalogue.js, the same object until the collection changes:
 *
 *   byId                                               a Map, with retired places too
 *   nearest(point, {section, filter, limit, maxKm})    [{place, km}]
 *   search(query, {section, filter, limit, near})      [{place, rank}]
 *   listed(section), byName(language, section)         [place]
 */
export function usePlaces() {
  const { items, loading } = useGuide('places');
  return catalogueOf(items, loading);
}
