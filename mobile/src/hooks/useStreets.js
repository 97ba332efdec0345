import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshStreets, streetsQuery } from '#services/streets';

/** The streets, for the functions of rules/streets/. Null while the pack is being read, and where there is none. */
export function useStreets() {
  const { data } = useQuery(streetsQuery);
  const missing = data === null;
  useEffect(() => void (missing && refreshStreets()), [missing]);
  return data ?? null;
}
