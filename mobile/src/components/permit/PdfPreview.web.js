import { PDF_TYPE } from '@visitor-companion/rules/permit/document.js';
import { useBlobUrl } from '#hooks/useBlobUrl';
import { Loading } from '../StateViews';
import { OpenElsewhere } from './OpenElsewhere';

const FRAME = { flex: 1, width: '100%', minHeight: 0, border: 0 };

export function PdfPreview({ file, title }) {
  const url = useBlobUrl(file, PDF_TYPE);
  if (!url) return <Loading />;
  // Most phones' browsers draw no PDF inside a page.
  if (navigator.pdfViewerEnabled === false) return <OpenElsewhere onOpen={() => void window.open(url, '_blank')} />;
  return <iframe title={title} src={`${url}#navpanes=0&view=FitH`} style={FRAME} />;
}
