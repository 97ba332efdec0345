import { useEffect, useRef, useState } from 'react';
import { api } from '#services/api';
import { pickPicture } from '#services/pickPicture';
import { discardPicture } from '#services/shrinkPicture';

/** A picture of half a megabyte, on a poor signal. */
const TIMEOUT_MS = 60_000;

/**
 * One picture's way through the server's reader. `attempt` is null, `{picked}` while it is read, and then has a `reading`
 * or a `failure`. The picture is deleted from the device when it is replaced or closed, unless it is handed over.
 */
export function usePassportPhoto() {
  const [attempt, setAttempt] = useState(null);
  const held = useRef(null);
  function hold(picked) {
    if (held.current && held.current !== picked) discardPicture(held.current);
    held.current = picked;
  }
  useEffect(() => () => hold(null), []);

  async function send(picked) {
    hold(picked);
    setAttempt({ picked });
    const body = new FormData();
    body.append('photo', picked.part);
    const outcome = await api.post('/permit/read-passport', body, { timeout: TIMEOUT_MS, quiet: true }).then(
      (reading) => ({ reading }),
      (failure) => ({ failure }),
    );
    if (held.current === picked) setAttempt({ picked, ...outcome });
  }

  function close() {
    hold(null);
    setAttempt(null);
  }

  return {
    attempt,
    close,
    resend: () => void send(attempt.picked),
    async take(source) {
      const picked = await pickPicture(source).catch((failure) => setAttempt({ failure }));
      if (picked) void send(picked);
    },
    handOver() {
      held.current = null;
      return attempt.picked;
    },
  };
}
