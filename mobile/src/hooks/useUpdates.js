import { newestFirst } from '@visitor-companion/rules/updates/order.js';
import { useMemo } from 'react';
import { useGuide } from './useGuide';

/** Official updates, newest first: `{updates, loading}`. */
export function useUpdates() {
  const { items, loading } = useGuide('updates');
  return { updates: useMemo(() => newestFirst(items), [items]), loading };
}
