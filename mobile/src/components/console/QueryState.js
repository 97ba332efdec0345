import { FailureNotice } from '../Notice';
import { ErrorState, Loading } from '../StateViews';

/** Draws `children(data)` once a query of `useEditorQuery` has data, under a notice if reading it again failed. */
export function QueryState({ query: { data, error, refetch }, children }) {
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
  return (
    <>
      <FailureNotice error={error} />
      {children(data)}
    </>
  );
}
