import { pdfFileName } from '#rules/permit/document.js';
import * as permits from '../services/permit.service.js';

export const submit = ({ user, body }) => permits.submit(user, body);
export const withdraw = ({ user, body }) => permits.withdraw(user, body);
export const show = ({ user, params }) => permits.readApplication(user, params.id);
export const setStatus = ({ user, params, body, file }) => permits.setStatus(user, params.id, body, file?.buffer);
export const replacePdf = ({ user, params, body, file }) => permits.replacePdf(user, params.id, body, file?.buffer);

export async function download({ user, params }, response) {
  const { application, content } = await permits.readPdf(user, params.id);
  response.attachment(pdfFileName(application)).send(content);
}
