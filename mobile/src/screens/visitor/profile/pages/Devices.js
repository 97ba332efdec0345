import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { useQuery } from '@tanstack/react-query';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { IconRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { ErrorState, Loading } from '#components/StateViews';
import { StatusChip } from '#components/StatusChip';
import { Text } from '#components/Text';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { formatDate, formatInstant } from '#i18n/format';
import { api } from '#services/api';
import { confirm, toast } from '#services/feedback';

function Device({ device: { id, device_name, created_at, used_at, current }, onEnded }) {
  const t = useText();
  const name = device_name ?? t('devices.unnamed');

  async function end() {
    const question = { title: t('devices.question', { name }), action: t('profile.signOut'), danger: true };
    if (!(await confirm(question))) return;
    await api.delete(`/me/sessions/${id}`).catch((failure) => {
      if (failure.status !== 404) throw failure;
    });
    await onEnded();
    toast(t('devices.ended'));
  }

  const action = !current && (
    <Button small kind="danger" icon="logout" label={t('devices.end', { name })} onPress={end}>
      {t('profile.signOut')}
    </Button>
  );
  return (
    <Card tone={current ? 'success' : 'neutral'} actions={action}>
      <Text variant="strong">{name}</Text>
      {current && <StatusChip tone="success">{t('devices.current')}</StatusChip>}
      {created_at && <IconRow icon="login">{t('devices.since', { time: formatInstant(created_at) })}</IconRow>}
      {!current && (
        <IconRow icon="clock-outline">{t('devices.used', { date: formatDate(qatarDate(new Date(used_at))) })}</IconRow>
      )}
    </Card>
  );
}

export function Devices() {
  const t = useText();
  const { user } = useSession();
  const { data, error, refetch } = useQuery({
    queryKey: ['sessions', user.id],
    queryFn: () => api.get('/me/sessions'),
    gcTime: 0,
  });

  if (!data) return <Screen>{error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />}</Screen>;
  return (
    <Screen>
      <Text soft>{t('devices.why')}</Text>
      {data.items.map((device) => (
        <Device key={device.id} device={device} onEnded={refetch} />
      ))}
    </Screen>
  );
}
