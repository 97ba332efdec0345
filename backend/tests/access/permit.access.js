import { anApplication, aPdf } from '#testing/permits.js';
import { editorsOnly, ownerOnly } from '../support/access.js';

const ownerAndEditors = [401, 200, 404, 200];

let editor;
const inState = (state, call) => async (owner, backend) =>
  call((await anApplication(state, owner, (editor ??= await backend.signInEditor()))).id);

export default {
  'POST /permit/submit': [ownerOnly(), inState('draft', (id) => ({ body: { id } }))],
  'POST /permit/withdraw': [ownerOnly(), inState('submitted', (id) => ({ body: { id } }))],
  'GET /permit/:id': [ownerAndEditors, inState('submitted', (id) => ({ path: `/permit/${id}` }))],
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
