import { useState } from 'react';
import { v4 as uuid, v5 as nameId } from 'uuid';
import { eventTitle } from '#components/permit/words';
import { useSession } from '#hooks/useSession';
import { toast } from '#services/feedback';

/**
 * The `basis` is the version of the application that the editor began with. Forms stay on it, so a change by somebody
 * else neither takes away what was typed nor is overwritten unseen: the page is `stale` until they `accept` it.
 * `write(call, values)` makes a call of permitsApi.js on it. Where its reply is lost, what it did is no conflict.
 */
export function useBasis(application) {
  const { user } = useSession();
  const begin = (basis, round = 0) => ({ basis, round, key: uuid() });
  const [{ basis, round, key, unanswered }, setState] = useState(() => begin(application));
  const news = application.events.slice(basis.events.length);
  const isOwn = unanswered && news.every((event) => event.editor_email === user?.email);
  const changed = application.version > basis.version;
  if (changed && isOwn) setState(begin(application, round));

  async function write(call, values) {
    try {
      const saved = await call(
        basis,
        values,
        nameId(JSON.stringify([values.state, values.traveller_id, values.text]), key),
      );
      setState(begin(saved, round));
      toast(eventTitle(saved, saved.events.at(-1)));
    } catch (failure) {
      if (!failure.status || failure.status >= 500) setState((now) => ({ ...now, unanswered: true }));
      throw failure;
    }
  }

  return { basis, round, stale: changed && !isOwn, write, accept: () => setState(begin(application, round + 1)) };
}
