import { STATELESS } from '@visitor-companion/rules/common/countries.js';
import { usePermit } from './usePermit';
import { useSession } from './useSession';

/** The visitor's country, from their profile or else their permit. Undefined for a guest or a stateless person. */
export function useNationality() {
  const { user } = useSession();
  const { permit } = usePermit();
  const code = user?.nationality ?? permit?.nationality;
  return code && code !== STATELESS ? code : undefined;
}
