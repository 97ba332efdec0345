import { Platform } from 'react-native';
import { useText } from '#hooks/useText';
import { IconButton } from './IconButton';

/** For a header, in a browser. A phone pulls to refresh. */
export function RefreshButton({ onRefresh, ...look }) {
  const t = useText();
  if (Platform.OS !== 'web' || !onRefresh) return null;
  return <IconButton icon="refresh" label={t('common.refresh')} onPress={onRefresh} {...look} />;
}
