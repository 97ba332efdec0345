import { useEffect, useState } from 'react';
import { files } from '#services/storage/files';

/** In a browser, the address of `{part}` or `{stored}`. The `type` is forced, so that a file that is really a page is never run as one. */
export function useBlobUrl({ part, stored }, type) {
  const [url, setUrl] = useState();
  useEffect(() => {
    const made = Promise.resolve(part ?? files.getBytes(stored)).then((content) =>
      URL.createObjectURL(new Blob([content], { type })),
    );
    made.then(setUrl);
    return () => void made.then(URL.revokeObjectURL);
  }, [part, stored, type]);
  return url;
}
