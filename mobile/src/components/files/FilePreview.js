import { PDF_TYPE } from '@visitor-companion/rules/permit/document.js';
import { PdfPreview } from '../permit/PdfPreview';
import { Picture } from './Picture';

/** A picture or a PDF, filling its parent. `file` is `{stored}`, or in a browser also `{part}`. */
export const FilePreview = (props) => (props.type === PDF_TYPE ? <PdfPreview {...props} /> : <Picture {...props} />);
