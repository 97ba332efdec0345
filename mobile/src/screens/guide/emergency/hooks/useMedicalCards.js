import { useQuery } from '@tanstack/react-query';
import { useSession } from '#hooks/useSession';
import { medicalCardsKey, readMedicalCards } from '#services/medicalCard';

const useCardsOf = (user) => useQuery({ queryKey: medicalCardsKey(user), queryFn: () => readMedicalCards(user) });

/** `own` are the visitor's. `cards` are those too, or while an account has none, the guest's, which are `unclaimed`. */
export function useMedicalCards() {
  const { user } = useSession();
  const { data: own = [], isPending } = useCardsOf(user);
  const guests = useCardsOf(null);
  const unclaimed = !own.length && guests.data?.length > 0;
  return { user, own, cards: unclaimed ? guests.data : own, unclaimed, loading: isPending || guests.isPending };
}
