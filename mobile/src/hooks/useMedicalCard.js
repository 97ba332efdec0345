import { useQuery } from '@tanstack/react-query';
import { medicalCardKey, readMedicalCard } from '#services/medicalCard';

/** `{card, loading}` of a user, or with none of the guest. */
export function useMedicalCard(user) {
  const { data, isPending } = useQuery({ queryKey: medicalCardKey(user), queryFn: () => readMedicalCard(user) });
  return { card: data, loading: isPending };
}
