import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { PDF_TYPE } from '@visitor-companion/rules/permit/document.js';
import { exportFileName } from '@visitor-companion/rules/permit/queue.js';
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

export function setStatus({ id, version }, { pdf, ...fields }) {
  const path = `/editor/permits/${id}/status`;
  return editorWrite(
    fields.state === 'approved'
      ? api.post(path, multipart({ ...fields, version }, pdf), FOR_FILES)
      : api.post(path, { ...fields, version }),
  );
}

export const replacePdf = ({ id, version }, { pdf, ...fields }) =>
  editorWrite(api.put(`/editor/permits/${id}/pdf`, multipart({ ...fields, version }, pdf), FOR_FILES));

export const readPdf = (application) => api.get(application.permit_pdf_path, { expects: PDF_TYPE, ...FOR_FILES });

export async function exportList(params) {
  const content = await api.get('/editor/export/permits', { params, expects: CSV, ...FOR_FILES });
  await shareFile({ name: exportFileName(params.state, qatarDate(new Date())), mimeType: CSV, content });
}
