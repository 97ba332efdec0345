import { useText } from '#hooks/useText';
import { IconRow } from '../Rows';

/** Whether the PDF is on the device. `copy` is the result of `copyQuery`. */
export function CopyState({ copy: { data, isError } }) {
  const t = useText();
  if (data && !data.outdated)
    return (
      <IconRow icon="cellphone-check" tone="success">
        {t('permit.pdf.kept')}
      </IconRow>
    );
  if (!data && !isError) return <IconRow icon="download-outline">{t('permit.pdf.fetching')}</IconRow>;
  return (
    <IconRow icon="alert-outline" tone="warning">
      {t(data ? 'permit.pdf.outdated' : 'permit.pdf.missing')}
    </IconRow>
  );
}
