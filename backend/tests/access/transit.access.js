import { sampleUpload } from '#testing/transit/sampleFeed.js';
import { editorsOnly } from '../support/access.js';

export default {
  'POST /editor/import/transit': [editorsOnly(), () => ({ form: { name: 'buses', file: sampleUpload() } })],
  'GET /editor/import/:kind/progress': [editorsOnly(), () => ({ path: '/editor/import/transit/progress?name=buses' })],
  'GET /editor/transit': [editorsOnly()],
  'PUT /editor/transit/:name': [
    editorsOnly(),
    () => ({ path: '/editor/transit/metro', body: { line_id: 'red', suspended: false } }),
  ],
  'DELETE /editor/transit/:name': [editorsOnly(204), () => ({ path: '/editor/transit/tram' })],
};
