// Runs in a worker, since a PDF can take any amount of time to read.
import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';

const MOST_CHARACTERS = 100_000;

/** `{text}`, or why the file is `left`. */
export default async function pdfText({ bytes, mostPages }) {
  // Apart from the reading, so that a library that cannot load is not taken for a damaged file.
  await getResolvedPDFJS();
  let pdf;
  try {
    pdf = await getDocumentProxy(new Uint8Array(bytes), { isEvalSupported: false, verbosity: 0 });
    if (pdf.numPages > mostPages) return { left: 'too_long' };
    const text = (await extractText(pdf)).text.join('\n');
    return text.length > MOST_CHARACTERS ? { left: 'too_long' } : { text };
  } catch (error) {
    return { left: error.name === 'PasswordException' ? 'locked' : 'unreadable' };
  } finally {
    await pdf?.loadingTask.destroy();
  }
}
