import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '#components/Button';
import { IconRow } from '#components/Rows';
import { Sheet } from '#components/Sheet';
import { ErrorState, Loading } from '#components/StateViews';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatInstant } from '#i18n/format';
import { api } from '#services/api';

const ICONS = { viewed: 'eye-outline', downloaded: 'tray-arrow-down', exported: 'table-arrow-right' };

function List({ id }) {
  const t = useText();
  const { data, error, refetch } = useQuery({
    queryKey: ['permit-looks', id],
    queryFn: () => api.get(`/permit/${id}/looks`),
    gcTime: 0,
  });
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
  if (!data.items.length) return <Text soft>{t('retention.never')}</Text>;
  return data.items.map(({ action, at, times }) => {
    const words = t(`retention.actions.${action}`);
    return (
      <IconRow key={`${action} ${at}`} icon={ICONS[action]}>
        {`${times > 1 ? t('retention.times', { action: words, times }) : words}\n${formatInstant(at)}`}
      </IconRow>
    );
  });
}

export function Openings({ application }) {
  const t = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="secondary" icon="eye-outline" onPress={() => setOpen(true)}>
        {t('retention.show')}
      </Button>
      {open && (
        <Sheet title={t('retention.openings')} onClose={() => setOpen(false)}>
          <List id={application.id} />
        </Sheet>
      )}
    </>
  );
}
