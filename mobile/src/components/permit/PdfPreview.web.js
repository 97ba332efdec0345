import { PDF_TYPE } from '@visitor-companion/rules/permit/document.js';
import { useEffect, useState } from 'react';
import { files } from '#services/storage/files';
import { Loading } from '../StateViews';
import { OpenElsewhere } from './OpenElsewhere';

const FRAME = { flex: 1, width: '100%', minHeight: 0, border: 0 };

/** The type is forced, so that a file that is really a page is never run as one. */
function useBlobUrl({ part, stored }) {
  const [url, setUrl] = useState();
  useEffect(() => {
    const made = Promise.resolve(part ?? files.getBytes(stored)).then((content) =>
      URL.createObjectURL(new Blob([content], { type: PDF_TYPE })),
    );
    made.then(setUrl);
    return () => void made.then(URL.revokeObjectURL);
  }, [part, stored]);
  return url;
}

export function PdfPreview({ file, title }) {
  const url = useBlobUrl(file);
  if (!url) return <Loading />;
  // Most phones' browsers draw no PDF inside a page.
  if (navigator.pdfViewerEnabled === false) return <OpenElsewhere onOpen={() => void window.open(url, '_blank')} />;
  return <iframe title={title} src={`${url}#navpanes=0&view=FitH`} style={FRAME} />;
}
