// The file of a record type that declares one.
import { PDF_TYPE, pdfFault } from '../permit/document.js';

export const FILE_MEGABYTES = 10;
export const FILE_MEGAPIXELS = 60;
export const FILE_EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png', [PDF_TYPE]: 'pdf' };

const OPENINGS = { 'image/jpeg': '\xff\xd8\xff', 'image/png': '\x89PNG\r\n\x1a\n', [PDF_TYPE]: '%PDF-' };

/** The media type that `bytes` begin as, whatever the file is called. */
export function fileType(bytes) {
  const opening = String.fromCharCode(...bytes.slice(0, 8));
  return Object.keys(OPENINGS).find((type) => opening.startsWith(OPENINGS[type]));
}

/** An error code, unless `bytes` can be attached. Only the server also decodes a picture. */
export function fileFault(bytes) {
  if (!bytes) return 'required';
  if (bytes.length > FILE_MEGABYTES * 2 ** 20) return 'file_too_large';
  const type = fileType(bytes);
  if (!type) return 'bad_file_type';
  return type === PDF_TYPE ? pdfFault(bytes) : undefined;
}
