import { useMemo } from 'react';
import { useGuide } from './useGuide';

/** `{guides, loading}`, in the editors' order. */
export function useHelpGuides() {
  const { items, loading } = useGuide('help-guides');
  return { guides: useMemo(() => [...items].sort((a, b) => a.order - b.order), [items]), loading };
}
