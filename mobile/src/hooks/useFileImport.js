import { useState } from 'react';
import { api } from '#services/api';
import { editorWrite, useEditorQuery } from './useEditorQuery';

const POLL_MS = 500;
// A large file takes minutes to send and to read, and its progress shows that it is alive.
const TIMEOUT_MS = 30 * 60_000;

/**
 * Sends files to the import of `kind`. `send(file, {name, ...query}, previewed)` previews the file, or applies the
 * preview whose digest is `previewed`, and resolves to `{report}` or `{failure}`. It gives both where the preview had
 * gone out of date, and the report is then a new preview. Meanwhile `progress` is `{stage, percent}`.
 */
export function useFileImport(kind) {
  const path = `/editor/import/${kind}`;
  const [sending, setSending] = useState();
  const polling = { enabled: Boolean(sending), refetchInterval: POLL_MS };
  const { data } = useEditorQuery(`${path}/progress`, { name: sending?.name }, polling);

  async function send(file, { name, ...query } = {}, previewed) {
    const form = new FormData();
    if (name) form.append('name', name);
    form.append('file', file.part);
    setSending({ name, percent: 0 });
    const call = api.post(path, form, {
      params: { ...query, previewed, dry_run: previewed ? 0 : 1 },
      timeout: TIMEOUT_MS,
      quiet: true,
      onUploadProgress: ({ progress = 0 }) => setSending((now) => now && { name, percent: Math.floor(progress * 100) }),
    });
    try {
      return { report: await editorWrite(call) };
    } catch (failure) {
      return { failure, ...(failure.code === 'preview_outdated' && (await send(file, { name, ...query }))) };
    } finally {
      setSending(undefined);
    }
  }

  return { send, progress: sending && (data?.stage ? data : { stage: 'sending', percent: sending.percent }) };
}
