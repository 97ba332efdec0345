import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { useText } from '#hooks/useText';
import { api } from '#services/api';
import { savePreferences } from '#services/preferences';
import { Hint } from '../Text';

async function keepOperatorName() {
  const { name } = await api.get('/operator', { quiet: true });
  await savePreferences({ operatorName: name });
  return true;
}

/** Says that this app is not the authority, and names who runs it. */
export function WhoDecides() {
  const t = useText();
  const name = useSelector((state) => state.preferences.operatorName);
  useQuery({ queryKey: ['operator'], queryFn: keepOperatorName, staleTime: Infinity });
  return <Hint>{t('permit.intro.decides', { operator: name ?? t('permit.intro.operator') })}</Hint>;
}
