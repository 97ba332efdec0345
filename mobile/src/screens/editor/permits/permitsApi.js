import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { exportFileName } from '@visitor-companion/rules/permit/queue.js';
import { Platform } from 'react-native';
import { editorWrite } from '#hooks/useEditorQuery';
import { api } from '#services/api';
import { shareFile } from '#services/shareFile';

/** A file may take longer than the usual limit. */
const FOR_FILES = { timeout: 180_000 };
const CSV = 'text/csv';

function multipart(fields, pdf) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value) form.append(name, String(value));
  form.append('pdf', pdf.part);
  return form;
}

/** A write that is sent again under its `key`, after a lost reply, is answered as if it were the first. */
export function setStatus({ id, version }, { pdf, ...fields }, key) {
  const path = `/editor/permits/${id}/status`;
  return editorWrite(
    fields.state === 'approved'
      ? api.post(path, multipart({ ...fields, version }, pdf), { ...FOR_FILES, key })
      : api.post(path, { ...fields, version }, { key }),
  );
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
