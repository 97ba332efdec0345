import { useState } from 'react';
import { editorWrite, useEditorQuery } from '#hooks/useEditorQuery';
import { api } from '#services/api';

const POLL_MS = 500;
// A large feed takes minutes to send and to read, and its progress shows that it is alive.
const TIMEOUT_MS = 30 * 60_000;

/** `send({name, week}, file, dryRun)` resolves to the report. Meanwhile `progress` is `{stage, percent}`. */
export function useFeedUpload() {
  const [sending, setSending] = useState();
  const { data } = useEditorQuery(
    '/editor/import/transit/progress',
    { name: sending?.name },
    { enabled: Boolean(sending), refetchInterval: POLL_MS },
  );

  async function send({ name, week }, file, dryRun) {
    const form = new FormData();
    form.append('name', name);
    form.append('file', file.part);
    setSending({ name, percent: 0 });
    try {
      return await editorWrite(
        api.post('/editor/import/transit', form, {
          params: { week: week ?? undefined, dry_run: dryRun ? 1 : 0 },
          timeout: TIMEOUT_MS,
          quiet: true,
          onUploadProgress: ({ progress = 0 }) =>
            setSending((now) => now && { name, percent: Math.floor(progress * 100) }),
        }),
      );
    } finally {
      setSending(undefined);
    }
  }

  return { send, progress: sending && (data?.stage ? data : { stage: 'sending', percent: sending.percent }) };
}
