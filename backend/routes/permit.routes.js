import { id } from '#rules/common/fields.js';
import { PDF_MEGABYTES, PDF_TYPE } from '#rules/permit/document.js';
import { looksSchema } from '#rules/permit/looks.js';
import { queueSchema, selectionSchema } from '#rules/permit/queue.js';
import {
  applicationRefSchema,
  correctionSchema,
  questionSchema,
  replacementSchema,
  statusSchema,
} from '#rules/permit/schemas.js';
import * as permit from '../controllers/permit.controller.js';
import { idParams } from './records.routes.js';

const reading = { method: 'get', access: 'visitor', params: idParams };
// A repeated request reads the application afresh, since a stored answer would keep passport details in clear.
const byVisitor = { method: 'post', access: 'visitor', body: applicationRefSchema, answerAgain: permit.show };
const byEditor = {
  access: 'editor',
  params: idParams,
  upload: { field: 'pdf', megabytes: PDF_MEGABYTES },
  answerAgain: permit.show,
};

export default [
  {
    ...byVisitor,
    path: '/permit/submit',
    summary: 'Submit a draft, as it was at `version`. Sending it again changes nothing',
    handle: permit.submit,
  },
  {
    ...byVisitor,
    path: '/permit/withdraw',
    summary: 'Withdraw a draft or a submitted application. Sending it again changes nothing',
    handle: permit.withdraw,
  },
  {
    ...byVisitor,
    path: '/permit/correct',
    summary:
      'Correct answers or documents of a submitted application, or send a note; with `question_id`, as an answer',
    body: correctionSchema,
    handle: permit.correct,
  },
  {
    ...reading,
    path: '/permit/:id',
    summary: 'An application with its events: for its owner, and for editors once submitted',
    handle: permit.view,
  },
  {
    ...reading,
    path: '/permit/:id/looks',
    summary: 'For its owner: each day on which editors opened, downloaded or exported an application, newest first',
    handle: permit.openings,
  },
  {
    method: 'get',
    path: '/editor/looks',
    access: 'editor',
    summary:
      "A page of the record of who viewed, downloaded, exported or decided which application. `q` is an editor's address, or as in the queue",
    query: looksSchema,
    handle: permit.looks,
  },
  {
    ...reading,
    path: '/permit/:id/pdf',
    summary: 'The permit of an approved application',
    produces: PDF_TYPE,
    handle: permit.download,
  },
  {
    ...reading,
    path: '/permit/:id/travellers/:traveller_id/pdf',
    summary: "One traveller's permit",
    params: idParams.shape({ traveller_id: id().required() }),
    produces: PDF_TYPE,
    handle: permit.download,
  },
  {
    ...reading,
    path: '/permit/:id/documents/:document_id',
    summary: 'A document that was handed in with the application or a correction',
    params: idParams.shape({ document_id: id().required() }),
    produces: 'application/octet-stream',
    handle: permit.downloadDocument,
  },
  {
    ...byEditor,
    method: 'post',
    path: '/editor/permits/:id/questions',
    summary: 'Ask the applicant about some answers or documents. The state stays as it is',
    upload: undefined,
    body: questionSchema,
    handle: permit.ask,
  },
  {
    ...byEditor,
    method: 'post',
    path: '/editor/permits/:id/status',
    summary:
      'Take an application under review, reject a traveller with a reason, or approve one with a number and a PDF',
    body: statusSchema,
    handle: permit.setStatus,
  },
  {
    ...byEditor,
    method: 'put',
    path: '/editor/permits/:id/pdf',
    summary: "Replace an approved application's PDF, and its number if one is given",
    body: replacementSchema,
    handle: permit.replacePdf,
  },
  {
    method: 'get',
    path: '/editor/permits',
    access: 'editor',
    summary: 'A page of submitted applications, with the number of matches in each state',
    query: queueSchema,
    handle: permit.list,
  },
  {
    method: 'get',
    path: '/editor/export/permits',
    access: 'editor',
    summary: 'Every application that the list would show, as CSV',
    query: selectionSchema,
    produces: 'text/csv',
    handle: permit.exportList,
  },
];
