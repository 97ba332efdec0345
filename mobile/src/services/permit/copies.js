// Approved permits' PDFs, kept with the account so that they open with no connection and no valid session.
import { PDF_TYPE, pdfFault, pdfFileName, pdfPath } from '@visitor-companion/rules/permit/document.js';
import { accountFolder } from '../account/disk';
import { api, ApiFailure } from '../api';
import { currentUser } from '../session';
import { shareFile } from '../shareFile';
import { files } from '../storage/files';
import { storedRecord } from '../storage/records';

/** Ten megabytes on an airport's Wi-Fi take longer than other calls are given. */
const DOWNLOAD_MS = 120_000;

/** Resolves to `{stored, outdated}`: the name in `files`, and whether a replacement has yet to arrive. */
async function keepCopy(application) {
  const user = currentUser();
  const folder = `${accountFolder(user)}/permits/${application.id}`;
  const stored = `${folder}/${pdfFileName(application)}`;
  const digest = storedRecord(`${folder}/digest`, files);
  const held = await files.has(stored);
  if (held && (await digest.read()) === application.permit_pdf_sha256) return { stored };

  try {
    const bytes = await api.get(pdfPath(application), { expects: PDF_TYPE, timeout: DOWNLOAD_MS, quiet: true });
    if (pdfFault(bytes)) throw new ApiFailure(0, { code: 'connection_needed' });
    await files.setItem(stored, bytes);
    await digest.write(application.permit_pdf_sha256);
    return { stored };
  } catch (error) {
    if (held) return { stored, outdated: true };
    throw error;
  } finally {
    // A sign-out during the download has already cleared the account's folder.
    if (currentUser()?.email !== user.email) await files.removeFolder(folder);
  }
}

/** For React Query, which gives the screens and the background one download between them. */
export const copyQuery = (application) => ({
  queryKey: ['permit-copy', application.id, application.permit_pdf_sha256],
  queryFn: () => keepCopy(application),
  staleTime: ({ state }) => (state.data?.outdated ? 0 : Infinity),
});

export const shareCopy = async (application, { stored }) =>
  shareFile({ name: pdfFileName(application), mimeType: PDF_TYPE, content: await files.getBytes(stored) });
