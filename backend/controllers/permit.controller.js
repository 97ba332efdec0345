import { pipeline } from 'node:stream/promises';
import { qatarDate } from '#rules/common/dates.js';
import { pdfFileName } from '#rules/permit/document.js';
import { exportFileName } from '#rules/permit/queue.js';
import * as permits from '../services/permit.service.js';
import { exportPermits, listPermits } from '../services/permitQueue.service.js';

export const list = ({ query }) => listPermits(query);
export const submit = ({ user, body }) => permits.submit(user, body);
export const withdraw = ({ user, body }) => permits.withdraw(user, body);
export const show = ({ user, params }) => permits.readApplication(user, params.id);
export const setStatus = ({ user, params, body, file }) => permits.setStatus(user, params.id, body, file?.buffer);
export const replacePdf = ({ user, params, body, file }) => permits.replacePdf(user, params.id, body, file?.buffer);

export async function download({ user, params }, response) {
  const { application, content } = await permits.readPdf(user, params.id);
  response.attachment(pdfFileName(application)).send(content);
}

export async function exportList({ query }, response) {
  const parts = exportPermits(query);
  // A failure of the first part can still be answered as an error. A later one cuts the connection.
  const { value: first } = await parts.next();
  response.attachment(exportFileName(query.state, qatarDate(new Date()))).write(first);
  await pipeline(parts, response).catch((error) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
