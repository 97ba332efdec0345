import { useText } from '#hooks/useText';
import { EmptyState } from '../StateViews';

/** Stands in for a PDF that only another app can show. */
export function OpenElsewhere({ failed, onOpen }) {
  const t = useText();
  return (
    <EmptyState
      icon="file-pdf-box"
      tone={failed ? 'warning' : 'info'}
      title={t(failed ? 'permit.pdf.noViewer' : 'permit.pdf.elsewhere')}
      action={{ label: t('permit.pdf.open'), onPress: onOpen }}
    />
  );
}
