// What an editor does with many applications at once.
import { Readable } from 'node:stream';
import yazl from 'yazl';
import { ARCHIVE_MEGABYTES } from '#rules/permit/desk.js';
import { ApiError, conflict, notFound } from '#backend/utils/errors.js';
import { ownRecords } from '../ownRecords.service.js';
import { documentsOf, findFor } from '../permitAccess.js';
import { takeUnderReview } from '../permitDecisions.service.js';
import { recordLooks } from '../permitLooks.service.js';
import { archiveLayout, SHEET_NAME } from './archiveLayout.js';

const PART_BYTES = 2 ** 16;

/** Each is its own transaction, so one that is refused holds up no other. One that is under review already counts as taken. */
export async function takeManyUnderReview(editor, ids) {
  const outcome = { taken: [], left: [] };
  for (const id of new Set(ids)) {
    try {
      if ((await findFor(editor, id)).state !== 'under_review') await takeUnderReview(editor, id);
      outcome.taken.push(id);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status >= 500) throw error;
      outcome.left.push({ id, code: error.code });
    }
  }
  return outcome;
}

async function caseOf(editor, id) {
  const application = (await findFor(editor, id)).toJSON();
  if (!application.submitted_at) throw notFound('application');
  const { reference } = application;
  if (application.state === 'withdrawn' || application.erased_at) {
    const refusal = conflict('not_for_authority', `Application ${reference} was withdrawn or erased.`);
    throw Object.assign(refusal, { details: { id, reference } });
  }
  return { application, documents: await documentsOf(application) };
}

/** In small parts, so that a slow download holds up the reading of the next file. */
async function* partsOf({ user_id: ownerId, id }) {
  const { content } = await ownRecords('permit-documents').readFile(ownerId, id);
  for (let at = 0; at < content.length; at += PART_BYTES) yield content.subarray(at, at + PART_BYTES);
}

/** The zip for the authority, as a stream that reads one document at a time. Every refusal comes before it starts. */
export async function archiveOf(editor, ids) {
  const wanted = [...new Set(ids)];
  const cases = [];
  for (const id of wanted) cases.push(await caseOf(editor, id));
  const { sheet, folders, files } = archiveLayout(cases);
  if (files.reduce((sum, { document }) => sum + document.file_size, 0) > ARCHIVE_MEGABYTES * 2 ** 20)
    throw new ApiError(413, 'archive_too_large', `The documents come to over ${ARCHIVE_MEGABYTES} MB. Select fewer.`);
  await recordLooks(editor, wanted, 'exported');

  const zip = new yazl.ZipFile();
  const fail = (error) => zip.outputStream.destroy(error);
  zip.on('error', fail);
  zip.addBuffer(Buffer.from(sheet), SHEET_NAME);
  for (const folder of folders) zip.addEmptyDirectory(folder);
  // Pictures and PDFs are compressed already.
  for (const { path, document } of files)
    zip.addReadStreamLazy(path, { compress: false }, (give) =>
      give(null, Readable.from(partsOf(document), { objectMode: false }).on('error', fail)),
    );
  zip.end();
  return zip.outputStream;
}
