import { useQuery } from '@tanstack/react-query';
import { useText } from '../../hooks/useText';
import { api } from '../../services/api';
import { Text } from '../Text';

/** Says that this app is not the authority, and names who runs it. */
export function WhoDecides() {
  const t = useText();
  const { data } = useQuery({
    queryKey: ['operator'],
    queryFn: () => api.get('/operator', { quiet: true }),
    staleTime: Infinity,
  });
  return (
    <Text variant="small" soft>
      {t('permit.intro.decides', { operator: data?.name ?? t('permit.intro.operator') })}
    </Text>
  );
}
