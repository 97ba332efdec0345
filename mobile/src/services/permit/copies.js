// Approved permits' PDFs, kept with the account so that they open with no connection and no valid session.
import { PDF_TYPE, pdfFault, pdfFileName, pdfPath } from '@visitor-companion/rules/permit/document.js';
import { travellersWith } from '@visitor-companion/rules/permit/travellers.js';
import { currentRecords } from '../account';
import { accountFolder } from '../account/disk';
import { FILE_TIMEOUT_MS } from '../account/uploads';
import { api, ApiFailure } from '../api';
import { currentUser } from '../session';
import { shareFile } from '../shareFile';
import { files } from '../storage/files';
import { storedRecord } from '../storage/records';

const folderOf = (user, applicationId) => `${accountFolder(user)}/permits/${applicationId}`;

/** Resolves to `{stored, outdated}`: the name in `files`, and whether a replacement has yet to arrive. */
async function keepCopy(application, { id, permit_pdf_sha256: wanted }) {
  const user = currentUser();
  const folder = `${folderOf(user, application.id)}${id === application.id ? '' : `/${id}`}`;
  const stored = `${folder}/${pdfFileName(application, id)}`;
  const digest = storedRecord(`${folder}/digest`, files);
  const held = await files.has(stored);
  if (held && (await digest.read()) === wanted) return { stored };

  try {
    const bytes = await api.get(pdfPath(application, id), { expects: PDF_TYPE, timeout: FILE_TIMEOUT_MS, quiet: true });
    if (pdfFault(bytes)) throw new ApiFailure(0, { code: 'connection_needed' });
    await files.setItem(stored, bytes);
    await digest.write(wanted);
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
export const copyQuery = (application, traveller) => ({
  queryKey: ['permit-copy', application.id, traveller.id, traveller.permit_pdf_sha256],
  queryFn: () => keepCopy(application, traveller),
  staleTime: ({ state }) => (state.data?.outdated ? 0 : Infinity),
});

export const copyQueries = (application) =>
  travellersWith(application, 'approved').map((traveller) => copyQuery(application, traveller));

export const everyCopyQuery = () => currentRecords('permits').flatMap(copyQueries);

/** A permit that the server has erased can no longer be opened here, so its copies go too. */
export const dropErasedCopies = () =>
  Promise.all(
    currentRecords('permits')
      .filter(({ erased_at: erased }) => erased)
      .map(({ id }) => files.removeFolder(folderOf(currentUser(), id))),
  );

export const shareCopy = async (application, { id }, { stored }) =>
  shareFile({ name: pdfFileName(application, id), mimeType: PDF_TYPE, content: await files.getBytes(stored) });
