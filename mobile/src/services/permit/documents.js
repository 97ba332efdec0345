import { documentsByPath, PERSON_DOCUMENTS } from '@visitor-companion/rules/permit/travellers.js';
import { currentRecords, saveChanges } from '../account';
import { deletion } from '../account/changes';
import { fileQuery, saveWithFile } from '../account/recordFiles';
import { queryClient } from '../queryClient';

export const DOCUMENTS = 'permit-documents';

export const documentsOf = ({ id }) => currentRecords(DOCUMENTS).filter((one) => one.application_id === id);

/** Removes `documents`, apart from those that editors have been given. */
export const removeDocuments = (application, documents) =>
  saveChanges(
    ...documents.filter(({ id }) => !application.document_ids?.includes(id)).map(({ id }) => deletion(DOCUMENTS, id)),
  );

/** Puts the `picked` file in the place of any earlier one of its `slot`, which is `{kind, traveller_id}`. */
export async function attachDocument(application, slot, picked) {
  const earlier = documentsOf(application).filter(
    (one) => one.kind === slot.kind && one.traveller_id === slot.traveller_id,
  );
  await saveWithFile(DOCUMENTS, { ...slot, application_id: application.id }, picked);
  await removeDocuments(application, earlier);
}

/**
 * Copies the `earlier` application's documents to `draft`: those of each traveller in `ids`, which maps an earlier id to
 * a new one, and with `sameJourney` the booking and ticket. One that cannot be fetched is left out, as the review shows.
 */
export function carryDocuments(earlier, draft, ids, sameJourney) {
  async function carry(document) {
    const personal = PERSON_DOCUMENTS.includes(document.kind);
    if (personal ? !ids[document.traveller_id] : !sameJourney) return;
    const copy = await queryClient.fetchQuery(fileQuery(DOCUMENTS, document));
    await attachDocument(
      draft,
      { kind: document.kind, traveller_id: personal ? ids[document.traveller_id] : null },
      copy,
    );
  }
  return Promise.allSettled(Object.values(documentsByPath(earlier, documentsOf(earlier))).map(carry));
}
