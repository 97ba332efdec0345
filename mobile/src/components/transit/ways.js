import { useText } from '#hooks/useText';
import { t as translate } from '#i18n';
import { formatEnd, formatKm, formatMinutes } from '#i18n/format';
import { EmptyState } from '../StateViews';

/** 6.2 km · about 12 min by car */
export function wayLength({ km, minutes, path }, mode) {
  const length = path ? formatKm(km) : translate('directions.straight', { km: formatKm(km) });
  return translate(`days.legs.${mode}`, { km: length, time: formatMinutes(minutes) });
}

export function NoRoad({ end }) {
  const t = useText();
  return (
    <EmptyState icon="car-off" tone="warning" title={t('directions.noRoad', { name: formatEnd(end) })}>
      {t('directions.noRoadHint')}
    </EmptyState>
  );
}
