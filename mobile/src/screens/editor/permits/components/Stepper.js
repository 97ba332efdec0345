import { Platform, View } from 'react-native';
import { HintedButton } from '#components/console/HintedButton';
import { Hint } from '#components/Text';
import { useText } from '#hooks/useText';
import { useWide } from '#hooks/useWide';
import { layout } from '#styles/layout';
import { usePageEvent } from '../hooks/usePageEvent';

/** Previous and next, also by the keys K and J. Keys are known by their place, so an Arabic layout has them too. */
export function Stepper({ position, total, previous, next }) {
  const t = useText();
  const hasKeys = useWide() && Platform.OS === 'web';
  usePageEvent('keydown', (event) => {
    const busy = event.target.closest?.('input, textarea') || document.querySelector('[aria-modal]');
    if (busy || event.ctrlKey || event.metaKey || event.altKey) return;
    ({ KeyJ: next, KeyK: previous })[event.code]?.();
  });
  return (
    <View style={layout.row}>
      <Hint role="status" style={layout.fill}>
        {[t('desk.position', { position, total }), hasKeys && t('desk.keys')].filter(Boolean).join(' · ')}
      </Hint>
      <HintedButton icon="chevron-left" mirrored label={t('desk.previous')} disabled={!previous} onPress={previous} />
      <HintedButton icon="chevron-right" mirrored label={t('desk.next')} disabled={!next} onPress={next} />
    </View>
  );
}
