import { Button } from '#components/Button';
import { Notice } from '#components/Notice';
import { useEditorQuery } from '#hooks/useEditorQuery';
import { useText } from '#hooks/useText';

export function MissingMap({ onImport }) {
  const t = useText();
  const { data } = useEditorQuery('/map/about');
  if (!data || data.pack) return null;
  const action = (
    <Button small kind="secondary" onPress={onImport}>
      {t('streetMap.import')}
    </Button>
  );
  return (
    <Notice tone="warning" icon="map-outline" title={t('streetMap.none')} actions={action}>
      {t('streetMap.missing')}
    </Notice>
  );
}
