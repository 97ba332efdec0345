import { queueSchema, selectionSchema } from '#rules/permit/queue.js';
import * as queue from '../controllers/permitQueue.controller.js';

export default [
  {
    method: 'get',
    path: '/editor/permits',
    access: 'editor',
    summary: 'A page of submitted applications, with the number of matches in each state',
    query: queueSchema,
    handle: queue.list,
  },
  {
    method: 'get',
    path: '/editor/export/permits',
    access: 'editor',
    summary: 'Every application that the list would show, as CSV',
    query: selectionSchema,
    produces: 'text/csv',
    handle: queue.download,
  },
];
