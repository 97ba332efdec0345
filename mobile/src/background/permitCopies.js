import { currentRecords } from '#services/account';
import { fileQuery } from '#services/account/recordFiles';
import { dropErasedCopies, everyCopyQuery } from '#services/permit/copies';
import { queryClient } from '#services/queryClient';
import { store } from '#store';

const RETRY_MS = 60_000;

function wantedCopies() {
  const { session, connection } = store.getState();
  if (!session.user || session.expired || connection.offline) return [];
  return [...everyCopyQuery(), ...currentRecords('tickets').map((ticket) => fileQuery('tickets', ticket))];
}

/** Fetches each ticket and approved permit unasked, and a permit again when an editor replaces it. */
export function keepPermitCopies() {
  const fetchAll = () => wantedCopies().forEach((copy) => queryClient.prefetchQuery(copy));
  let wanted;
  function fetchIfChanged() {
    const before = wanted;
    wanted = wantedCopies()
      .map(({ queryKey }) => queryKey)
      .join();
    if (wanted === before) return;
    fetchAll();
    if (store.getState().session.user) dropErasedCopies().catch(() => {});
  }
  const stopStore = store.subscribe(fetchIfChanged);
  const stopRecords = queryClient
    .getQueryCache()
    .subscribe(({ query }) => query.queryKey[0] === 'account' && fetchIfChanged());
  const timer = setInterval(fetchAll, RETRY_MS);
  fetchIfChanged();

  return () => {
    stopStore();
    stopRecords();
    clearInterval(timer);
  };
}
