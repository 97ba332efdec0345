// One account's records on one device: a copy of the server's (`mirror`), and an ordered queue of changes on top.
//
// A change is on disk before `save` resolves. Once sent it is `accepted`, with the server's answer, and is shown as
// part of the mirror. It leaves the disk when a later fetch shows that the server still has it. So a crash, or a
// server restored from a backup, leads at worst to sending it again, which its idempotency key makes harmless.
import { RESEND_DAYS } from '@visitor-companion/rules/sync/collections.js';
import { OWN_COLLECTIONS } from '@visitor-companion/rules/sync/records.js';
import pLimit from 'p-limit';
import { v4 as uuid } from 'uuid';
import { mergePages, readPages } from '../syncPages';
import { sharedTurns } from '../turns';
import { carriesFile, parentNamedBy, requestFor, withChanges } from './changes';
import { lacks, recover } from './recovery';

const REFUSALS = [400, 403, 404, 409, 413, 422];
const NONE = [];
const TOO_OLD = { status: 409, code: 'waited_too_long' };

const sameRecord = (a, b) => a.id === b.id && a.collection === b.collection && a.day === b.day;
const unsent = ({ refused: _, accepted: __, ...change }) => change;
const isAccepted = (change) => change.accepted;
/** The server may have forgotten its key, so sending it again could undo a later edit. The visitor decides. */
const isTooOld = (change) => Date.now() - change.queuedAt > RESEND_DAYS * 86_400_000;

/** Gives changes their keys and places. A follower is told the key of its `leader`. */
function numbered(changes, first) {
  let leader;
  return changes.map(({ follows, ...change }, index) => {
    const key = uuid();
    if (!follows) leader = key;
    return { ...change, ...(follows && { leader }), key, n: first + index, queuedAt: Date.now() };
  });
}

const withAccepted = (mirror, accepted) =>
  Object.fromEntries(
    OWN_COLLECTIONS.map((name) => [
      name,
      { ...mirror[name], items: withChanges(name, mirror[name]?.items ?? NONE, accepted) },
    ]),
  );

/**
 * `send(method, path, body, {key, withFile})` and `fetchPage(collection, cursor, follows)` reject with a `status`.
 * `disk` has `load`, `saveMirror`, `put` and
 * `remove`. `onChange({mirror, queue})` is given the server's records, as far as is known, and the unsent changes.
 */
export async function openSyncEngine({ send, fetchPage, disk, onChange }) {
  let { mirror, queue } = await disk.load();
  let shown = withAccepted(mirror, queue.filter(isAccepted));
  let closed = false;
  const stale = new Set();
  const diskTurn = pLimit(1);

  function whileOpen(work) {
    if (closed) throw new Error('The account is closed.');
    return work();
  }
  const call = (...request) => whileOpen(() => send(...request));
  const onDisk = (work) => diskTurn(() => whileOpen(work));
  const markStale = (names) => names.forEach((name) => stale.add(name));
  const publish = () => onChange({ mirror: shown, queue: queue.filter((change) => !change.accepted) });

  async function editQueue({ put = [], remove = [] }) {
    await disk.put(put);
    await disk.remove(remove);
    const replaced = new Set([...put, ...remove].map(({ key }) => key));
    queue = [...queue.filter(({ key }) => !replaced.has(key)), ...put].sort((a, b) => a.n - b.n);
    shown = withAccepted(shown, put.filter(isAccepted));
    publish();
  }

  const isQueued = (change) => queue.some(({ key }) => key === change.key);
  const followersOf = ({ key }) => queue.filter(({ leader }) => leader === key);
  const discard = (change) => onDisk(() => editQueue({ remove: [...followersOf(change), change] }));

  async function readCollections(names) {
    const read = (name) => readPages((...page) => whileOpen(() => fetchPage(name, ...page)), mirror[name]?.cursor);
    const results = await Promise.all(names.map(async (name) => ({ name, found: await read(name) })));
    const partialReset = results.some(({ found }) => found.reset) && names.length < OWN_COLLECTIONS.length;
    return partialReset ? readCollections(OWN_COLLECTIONS) : results;
  }

  /** Fetches the stale collections. Resolves to true if the server had lost something, which is now queued again. */
  async function pull() {
    const accepted = queue.filter(isAccepted);
    if (accepted.length) markStale(OWN_COLLECTIONS);
    const names = OWN_COLLECTIONS.filter((name) => stale.delete(name));
    try {
      const next = { ...mirror };
      const recovered = [];
      const gone = new Set();
      let lostAccepted = false;
      for (const { name, found } of await readCollections(names)) {
        const { changes = [], kept = [] } = found.reset ? recover(name, shown[name].items, found, gone) : {};
        for (const record of kept) found.changed.set(record.id, record);
        recovered.push(...changes);
        const items = mergePages(found.reset ? NONE : (mirror[name]?.items ?? NONE), found);
        next[name] = { cursor: found.cursor, items };
        lostAccepted ||= accepted.some((change) => change.collection === name && lacks({ ...found, items }, change));
      }
      await onDisk(async () => {
        const again = lostAccepted ? accepted.map((change) => ({ ...unsent(change), resent: true })) : [];
        await editQueue({ put: [...numbered(recovered, (queue[0]?.n ?? 0) - recovered.length), ...again] });
        if (OWN_COLLECTIONS.some((name) => next[name]?.cursor !== mirror[name]?.cursor)) await disk.saveMirror(next);
        mirror = next;
        shown = withAccepted(mirror, NONE);
        await editQueue({ remove: queue.filter(isAccepted) });
      });
      return lostAccepted || recovered.length > 0;
    } catch (error) {
      markStale(names);
      throw error;
    }
  }

  /** A later change to a record takes over a refused one, which is how a visitor repairs it. */
  const takeOver = (refused, change) =>
    onDisk(() => {
      const merged =
        change.kind === 'update' && ['create', 'update'].includes(refused.kind)
          ? { ...change, kind: refused.kind, body: { ...refused.body, ...change.body } }
          : change;
      const orphans = queue.filter((other) => other.refused?.status === 404 && parentNamedBy(other) === change.id);
      if (change.kind === 'delete') return editQueue({ remove: [refused, ...orphans] });
      const again = orphans.map((orphan, index) => ({
        ...unsent(orphan),
        n: change.n + (index + 1) / (orphans.length + 1),
      }));
      return editQueue({ put: [merged, ...again], remove: [refused] });
    });

  async function settleRefusal(change, { status, code, fields }) {
    markStale(OWN_COLLECTIONS);
    // The server may have refused it only because it had lost what the change builds on.
    if (await pull()) return;
    const stillThere = change.kind === 'create' || shown[change.collection].items.some(({ id }) => id === change.id);
    if (status === 404 && !stillThere) return discard(change);
    const put = [{ ...change, refused: { status, code, fields } }];
    await onDisk(() => isQueued(change) && editQueue({ remove: followersOf(change) }).then(() => editQueue({ put })));
  }

  async function deliver(change) {
    const refused = queue.find((other) => other.refused && other.n < change.n && sameRecord(other, change));
    if (refused) return takeOver(refused, change);
    if (isTooOld(change))
      return onDisk(() => isQueued(change) && editQueue({ put: [{ ...change, refused: TOO_OLD }] }));
    let answer;
    try {
      answer = await call(...requestFor(change), { key: change.key, ...(carriesFile(change) && { withFile: true }) });
    } catch (error) {
      if (!REFUSALS.includes(error.status)) throw error;
      return settleRefusal(change, error);
    }
    await onDisk(() => editQueue({ put: [{ ...change, accepted: answer ?? {} }] }));
  }

  const run = sharedTurns(async () => {
    for (;;) {
      const next = queue.find((change) => !change.refused && !change.accepted);
      if (next) await deliver(next);
      else if (stale.size) await pull();
      else return;
    }
  });

  publish();

  return {
    /** Queues changes. Two browser tabs share the disk, so places in the queue follow the clock where it moves. */
    save: (changes) =>
      onDisk(() => editQueue({ put: numbered(changes, Math.max((queue.at(-1)?.n ?? 0) + 1, Date.now())) })),

    /** Sends the queue, then fetches `collections`. Rejects where it could not finish. */
    sync(collections = []) {
      markStale(collections);
      return run();
    },

    retry: (change) =>
      onDisk(() => isQueued(change) && editQueue({ put: [{ ...unsent(change), queuedAt: Date.now() }] })),
    discard,

    /** Resolves once nothing more will be sent or written. */
    close() {
      closed = true;
      return diskTurn(() => {});
    },
  };
}
