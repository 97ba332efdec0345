import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { guideKey, openGuide } from '#services/guide';

const NONE = [];

/** A public collection from the device: `{items, loading}`. `items` is the same array until the collection changes. */
export function useGuide(collection) {
  const { data } = useQuery({ queryKey: guideKey(collection), queryFn: skipToken });
  useEffect(() => void openGuide(collection), [collection]);
  return { items: data?.items ?? NONE, loading: !data };
}

/** The note that editors keep under `key`, if there is one. */
export const useNote = (key) => useGuide('notes').items.find((note) => note.key === key);
