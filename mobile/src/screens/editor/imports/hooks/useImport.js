import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { IMPORT_MEGABYTES } from '@visitor-companion/rules/content/imports.js';
import { useRef, useState } from 'react';
import { editorWrite } from '#hooks/useEditorQuery';
import { api } from '#services/api';
import { pickFile } from '#services/pickFile';
import { shareFile } from '#services/shareFile';

// A large file takes minutes to send and to read.
const PATIENT = { timeout: 15 * 60_000, quiet: true };

export async function exportSection(section) {
  const content = await api.get(`/editor/export/${section}`, { expects: 'text/csv', ...PATIENT });
  await shareFile({ name: `${section}-${qatarDate(new Date())}.csv`, mimeType: 'text/csv', content });
}

/**
 * One file on its way into a section. `step` is `{file}` with `working` ('checking' or 'importing'), or with the
 * `report` or `failure` that came of it. A file is previewed as soon as it is chosen.
 */
export function useImport(section) {
  const [step, setStep] = useState({});
  const latest = useRef(undefined);

  async function send(file, previewed, outdated) {
    const dryRun = !previewed;
    const form = new FormData();
    form.append('file', file.part);
    latest.current = form;
    setStep({ file, working: dryRun ? 'checking' : 'importing' });
    const outcome = await editorWrite(
      api.post(`/editor/import/${section}`, form, { params: { dry_run: dryRun ? 1 : 0, previewed }, ...PATIENT }),
    ).then(
      (report) => ({ report }),
      (failure) => ({ failure }),
    );
    if (outcome.failure?.code === 'preview_outdated') return send(file, undefined, outcome.failure);
    if (latest.current === form) setStep({ file, failure: outdated, ...outcome });
  }

  async function choose() {
    // Systems disagree on the media type of a CSV file, and would grey some out.
    const file = await pickFile('*/*');
    if (!file) return;
    if (!(file.size > IMPORT_MEGABYTES * 2 ** 20)) return void send(file);
    latest.current = undefined;
    setStep({ file, failure: { code: 'import_too_large' } });
  }

  return { ...step, choose, checkAgain: () => send(step.file), confirm: () => send(step.file, step.report.digest) };
}
