import { aDocument, aFamily, anApplication, aPdf, attach } from '#testing/permits.js';
import { editorsOnly, ownerOnly } from '../support/access.js';

const ownerAndEditors = [401, 200, 404, 200];

let editor;
const inState = (state, call) => async (owner, backend) =>
  call((await anApplication(state, owner, (editor ??= await backend.signInEditor()))).id);

const withDocument = (call) => async (owner) => {
  const draft = await anApplication('draft', owner);
  const form = aDocument(draft);
  await attach(owner, draft, form);
  return call(form, owner);
};
const atDocument = (ending, body) => withDocument(({ id }) => ({ path: `/permit/documents/${id}${ending}`, body }));

export default {
  'POST /permit/documents': [ownerOnly(), withDocument((form) => ({ form }))],
  'GET /permit/documents/:id/file': [ownerOnly(), atDocument('/file')],
  'PUT /permit/documents/:id': [ownerOnly(), atDocument('', { kind: 'ticket' })],
  'DELETE /permit/documents/:id': [ownerOnly(204), atDocument('')],
  'GET /permit/:id/documents/:document_id': [
    ownerAndEditors,
    withDocument(async ({ id, application_id: applicationId }, owner) => {
      await owner.post('/permit/submit', { id: applicationId });
      return { path: `/permit/${applicationId}/documents/${id}` };
    }),
  ],
  'POST /permit/correct': [ownerOnly(), inState('submitted', (id) => ({ body: { id, note: 'A mistake' } }))],
  'GET /permit/:id/travellers/:traveller_id/pdf': [
    ownerAndEditors,
    async (owner, backend) => {
      const { id, companions } = await anApplication(
        'approved',
        owner,
        (editor ??= await backend.signInEditor()),
        aFamily(),
      );
      return { path: `/permit/${id}/travellers/${companions[1].id}/pdf` };
    },
  ],
  'POST /editor/permits/:id/questions': [
    editorsOnly(),
    inState('submitted', (id) => ({
      path: `/editor/permits/${id}/questions`,
      body: { fields: ['surname'], text: 'Why?' },
    })),
  ],
  'POST /permit/submit': [ownerOnly(), inState('draft', (id) => ({ body: { id } }))],
  'POST /permit/withdraw': [ownerOnly(), inState('submitted', (id) => ({ body: { id } }))],
  'GET /permit/:id': [ownerAndEditors, inState('submitted', (id) => ({ path: `/permit/${id}` }))],
  'GET /permit/:id/looks': [ownerOnly(), inState('submitted', (id) => ({ path: `/permit/${id}/looks` }))],
  'GET /permit/:id/pdf': [ownerAndEditors, inState('approved', (id) => ({ path: `/permit/${id}/pdf` }))],
  'POST /editor/permits/:id/status': [
    editorsOnly(),
    inState('submitted', (id) => ({ path: `/editor/permits/${id}/status`, body: { state: 'under_review' } })),
  ],
  'PUT /editor/permits/:id/pdf': [
    editorsOnly(),
    inState('approved', (id) => ({ path: `/editor/permits/${id}/pdf`, form: { pdf: aPdf(id) } })),
  ],
};
