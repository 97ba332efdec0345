import { useQuery } from '@tanstack/react-query';
import { fileQuery } from '#services/account/recordFiles';
import { Sheet } from '../Sheet';
import { ErrorState, Loading } from '../StateViews';
import { FilePreview } from './FilePreview';

/** Shows the file of one of the visitor's records. The other props are the `Sheet`'s. */
export function FileSheet({ collection, record, ...sheet }) {
  const { data, error, refetch } = useQuery(fileQuery(collection, record));
  const missing = error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
  return (
    <Sheet tall {...sheet}>
      {data ? <FilePreview file={data} type={record.file_type} title={sheet.title} /> : missing}
    </Sheet>
  );
}
