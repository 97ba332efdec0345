import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useRecords } from './useRecords';
import { toastFailure } from '#services/feedback';
import { savePreferences } from '#services/preferences';

const NONE = [];

/** `[value, keep]` for something that this device remembers, whoever is signed in. `keep` toasts a failure. */
export function useKept(name, blank) {
  const value = useSelector((state) => state.preferences[name]) ?? blank;
  return [value, (next) => savePreferences({ [name]: next }).catch(toastFailure)];
}

/** Packs with no expense, such as a guest's or a free one. Each has the fields of an expense that the rules read. */
export const useDevicePacks = () => useKept('simPacks', NONE);

export function usePurchases() {
  const expenses = useRecords('expenses').items;
  const [packs] = useDevicePacks();
  return useMemo(() => [...expenses, ...packs], [expenses, packs]);
}
