// The permit as it leaves the app: its reference and its PDF.
export const PDF_MEGABYTES = 10;
export const PDF_TYPE = 'application/pdf';

/** No vowels, so that no word forms, and nothing that is misread over a phone or on paper (0 and O, 1 and L). */
const REFERENCE_LETTERS = '23456789BCDFGHJKMNPQRSTVWXZ';
const TRAILER_BYTES = 8192;

/** Such as `K7M4-Q2XD`. `randomBelow(n)` gives a whole number from 0 to n - 1. */
export function newReference(randomBelow) {
  const half = () => [0, 1, 2, 3].map(() => REFERENCE_LETTERS[randomBelow(REFERENCE_LETTERS.length)]).join('');
  return `${half()}-${half()}`;
}

export const pdfPath = ({ id }, travellerId = id) =>
  travellerId === id ? `/permit/${id}/pdf` : `/permit/${id}/travellers/${travellerId}/pdf`;

/** A companion's has their number among the travellers. */
export function pdfFileName({ reference, companions = [] }, travellerId) {
  const at = companions.findIndex(({ id }) => id === travellerId);
  return `permit-${reference}${at < 0 ? '' : `-${at + 2}`}.pdf`;
}

const asText = (bytes) => String.fromCharCode(...bytes);

/** An error code, unless `bytes` begin and end as a PDF does. The end shows a file that was cut short. */
export function pdfFault(bytes) {
  if (!bytes) return 'required';
  if (asText(bytes.slice(0, 5)) !== '%PDF-') return 'not_a_pdf';
  return asText(bytes.slice(-TRAILER_BYTES)).includes('%%EOF') ? undefined : 'pdf_cut_short';
}
