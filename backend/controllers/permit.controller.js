import { qatarDate } from '#rules/common/dates.js';
import { pdfFileName } from '#rules/permit/document.js';
import { exportFileName } from '#rules/permit/queue.js';
import * as permits from '../services/permit.service.js';
import * as decisions from '../services/permitDecisions.service.js';
import { listOpenings, searchLooks } from '../services/permitLooks.service.js';
import { exportPermits, listPermits } from '../services/permitQueue.service.js';
import { sendStream } from '../utils/sendStream.js';
import { sendFile } from './records.controller.js';

export const list = ({ query }) => listPermits(query);
export const submit = ({ user, body }) => permits.submit(user, body);
export const withdraw = ({ user, body }) => permits.withdraw(user, body);
export const correct = ({ user, body }) => permits.correct(user, body);
export const show = ({ user, params, body }) => permits.readApplication(user, params?.id ?? body.id);
export const view = ({ user, params }) => permits.viewApplication(user, params.id);
export const openings = ({ user, params }) => listOpenings(user, params.id);
export const looks = ({ query }) => searchLooks(query);
export const ask = ({ user, params, body }) => decisions.ask(user, params.id, body);
export const setStatus = ({ user, params, body, file }) => decisions.setStatus(user, params.id, body, file?.buffer);
export const replacePdf = ({ user, params, body, file }) => decisions.replacePdf(user, params.id, body, file?.buffer);

export async function download({ user, params }, response) {
  const { application, content } = await permits.readPdf(user, params.id, params.traveller_id);
  response.attachment(pdfFileName(application, params.traveller_id)).send(content);
}

export const downloadDocument = async ({ user, params }, response) =>
  sendFile(response, await permits.readDocument(user, params.id, params.document_id));

export async function exportList({ user, query }, response) {
  const parts = exportPermits(user, query);
  // A failure of the first part can still be answered as an error. A later one cuts the connection.
  const { value: first } = await parts.next();
  response.attachment(exportFileName(query.state, qatarDate(new Date()))).write(first);
  await sendStream(parts, response);
}
