import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { ARCHIVE_TYPE } from '@visitor-companion/rules/permit/desk.js';
import { exportFileName } from '@visitor-companion/rules/permit/queue.js';
import { Platform } from 'react-native';
import { editorWrite } from '#hooks/useEditorQuery';
import { api } from '#services/api';
import { shareFile } from '#services/shareFile';

/** A file may take longer than the usual limit. */
const FOR_FILES = { timeout: 180_000 };
const FOR_MANY = { timeout: 1_800_000 };
const CSV = 'text/csv';

function multipart(fields, pdf) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value) form.append(name, String(value));
  form.append('pdf', pdf.part);
  return form;
}

/** A write that is sent again under its `key`, after a lost reply, is answered as if it were the first. */
export function sendStatus({ id, version }, { pdf, ...fields }, key) {
  const path = `/editor/permits/${id}/status`;
  return fields.state === 'approved'
    ? api.post(path, multipart({ ...fields, version }, pdf), { ...FOR_FILES, key })
    : api.post(path, { ...fields, version }, { key });
}

export const setStatus = (...call) => editorWrite(sendStatus(...call));

export const readQueue = (params) => api.get('/editor/permits', { params });
export const takeUnderReview = (ids) => editorWrite(api.post('/editor/permits/review', { ids }, FOR_MANY));
export const matchPdf = (pdf) => api.post('/editor/permits/match', multipart({}, pdf), FOR_FILES);

export async function downloadArchive(ids) {
  const content = await api.post('/editor/permits/archive', { ids }, { expects: ARCHIVE_TYPE, ...FOR_MANY });
  await shareFile({ name: `applications-${qatarDate(new Date())}.zip`, mimeType: ARCHIVE_TYPE, content });
}

export const replacePdf = ({ id, version }, { pdf, ...fields }, key) =>
  editorWrite(api.put(`/editor/permits/${id}/pdf`, multipart({ ...fields, version }, pdf), { ...FOR_FILES, key }));

export const ask = ({ id, version }, question, key) =>
  editorWrite(api.post(`/editor/permits/${id}/questions`, { ...question, version }, { key }));

/** Resolves to `{part}` for a preview. Only a browser can draw a file that is held in memory, so a phone shares it. */
export async function openFile(path, mimeType, name) {
  const content = await api.get(path, { expects: mimeType, ...FOR_FILES });
  return Platform.OS === 'web' ? { part: content } : void (await shareFile({ name, mimeType, content }));
}

export async function exportList(params) {
  const content = await api.get('/editor/export/permits', { params, expects: CSV, ...FOR_FILES });
  await shareFile({ name: exportFileName(params.state, qatarDate(new Date())), mimeType: CSV, content });
}
