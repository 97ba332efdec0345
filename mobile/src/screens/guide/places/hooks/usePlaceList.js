import { CENTRAL_DOHA } from '@visitor-companion/rules/common/geo.js';
import { countInRange, listOrigin, listPlaces, listReach } from '@visitor-companion/rules/places/list.js';
import { useMemo } from 'react';
import { useLocation } from '#hooks/useLocation';
import { useNow } from '#hooks/useNow';
import { usePlaces } from '#hooks/usePlaces';
import { i18n } from '#i18n';

export function usePlaceList(section, { query, subcategory, openNow, alwaysOpen }) {
  const catalogue = usePlaces();
  const location = useLocation();
  const now = useNow();
  const { language } = i18n;
  const openAt = openNow ? now : undefined;

  const origin = useMemo(() => listOrigin(catalogue, section, location.fix), [catalogue, section, location.fix]);
  const counts = useMemo(() => countInRange(catalogue, section, origin), [catalogue, section, origin]);
  const rows = useMemo(
    () => listPlaces(catalogue, { section, origin, query, language, subcategory, alwaysOpen, openAt }),
    [catalogue, section, origin, query, language, subcategory, alwaysOpen, openAt],
  );

  const further = listReach(catalogue, { section, subcategory, origin }) === Infinity;

  return {
    rows,
    counts,
    further,
    now,
    location,
    origin,
    fromDoha: origin === CENTRAL_DOHA,
    loading: catalogue.loading,
  };
}
