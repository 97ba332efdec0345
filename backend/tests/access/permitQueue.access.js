import { editorsOnly } from '../support/access.js';

export default {
  'GET /editor/permits': [editorsOnly()],
  'GET /editor/looks': [editorsOnly()],
  'GET /editor/export/permits': [editorsOnly()],
};
