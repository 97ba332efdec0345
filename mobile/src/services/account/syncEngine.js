// One account's records on one device: a copy of the server's (`mirror`), and an ordered queue of changes on top.
//
// A change is on disk before `save` resolves, and leaves the queue only after a mirror that includes it is on disk.
// So a crash at any point leads at worst to sending it again, which its idempotency key makes harmless.
import { OWN_SECTIONS } from '@visitor-companion/rules/sync/sections.js';
import { v4 as uuid } from 'uuid';
import pLimit from 'p-limit';
import { mergePages, readPages } from '../syncPages';
import { sharedTurns } from '../turns';
import { requestFor } from './changes';
import { recover } from './recovery';

const REFUSALS = [400, 403, 404, 409, 413, 422];
const EMPTY = { items: [] };

const sameRecord = (a, b) => a.id === b.id && a.section === b.section && a.day === b.day;
const retried = ({ refused: _, ...change }) => change;

/**
 * `send(method, path, body, {key, params})` rejects with a `status`. `disk` has `load`, `saveMirror`, `put` and
 * `remove`. `onChange({mirror, queue})` is called after each change to either.
 */
export async function openSyncEngine({ send, disk, onChange }) {
  let { mirror, queue } = await disk.load();
  let closed = false;
  const delivered = new Set();
  const stale = new Set();
  const diskTurn = pLimit(1);

  function whileOpen(work) {
    if (closed) throw new Error('The account is closed.');
    return work();
  }
  const call = (...request) => whileOpen(() => send(...request));
  const onDisk = (work) => diskTurn(() => whileOpen(work));
  const itemsOf = (section) => (mirror[section] ?? EMPTY).items;
  const markStale = (sections) => sections.forEach((section) => stale.add(section));

  async function editQueue({ put = [], remove = [] }) {
    await disk.put(put);
    await disk.remove(remove);
    const replaced = new Set([...put, ...remove].map(({ key }) => key));
    queue = [...queue.filter(({ key }) => !replaced.has(key)), ...put].sort((a, b) => a.n - b.n);
    onChange({ mirror, queue });
  }

  const numbered = (changes, first) => changes.map((change, index) => ({ ...change, key: uuid(), n: first + index }));
  const isQueued = (change) => queue.some(({ key }) => key === change.key);
  const remove = (change) => onDisk(() => editQueue({ remove: [change] }));

  async function readSections(sections) {
    const read = (section) =>
      readPages((since) => call('GET', `/sync/${section}`, undefined, { params: { since } }), mirror[section]?.cursor);
    const results = await Promise.all(sections.map(async (section) => ({ section, found: await read(section) })));
    const partialReset = results.some(({ found }) => found.reset) && sections.length < OWN_SECTIONS.length;
    return partialReset ? readSections(OWN_SECTIONS) : results;
  }

  /** Brings the stale sections up to date. Resolves to true if the server had lost something, which is now queued first. */
  async function pull() {
    const sections = OWN_SECTIONS.filter((section) => stale.delete(section));
    try {
      const next = { ...mirror };
      const lost = [];
      for (const { section, found } of await readSections(sections)) {
        const { changes = [], kept = [] } = found.reset ? recover(section, itemsOf(section), found) : {};
        for (const record of kept) found.changed.set(record.id, record);
        lost.push(...changes);
        next[section] = { cursor: found.cursor, items: mergePages(found.reset ? [] : itemsOf(section), found) };
      }
      await onDisk(async () => {
        if (lost.length) await editQueue({ put: numbered(lost, (queue[0]?.n ?? 0) - lost.length) });
        if (OWN_SECTIONS.some((section) => next[section]?.cursor !== mirror[section]?.cursor))
          await disk.saveMirror(next);
        mirror = next;
        await editQueue({ remove: queue.filter(({ key }) => delivered.has(key)) });
        delivered.clear();
      });
      return lost.length > 0;
    } catch (error) {
      markStale(sections);
      // The server may come back from a backup without what it has just accepted, and no cursor would show that.
      delivered.clear();
      throw error;
    }
  }

  /** A later change to a record takes over a refused one, which is how a visitor repairs it. */
  const takeOver = (refused, change) =>
    onDisk(() => {
      const merged =
        change.kind === 'update' && refused.kind !== 'delete'
          ? { ...change, kind: refused.kind, body: { ...refused.body, ...change.body } }
          : change;
      const orphans = queue.filter((other) => other.refused?.status === 404 && other.body?.trip_id === change.id);
      if (change.kind === 'delete') return editQueue({ remove: [refused, ...orphans] });
      const again = orphans.map((orphan, index) => ({
        ...retried(orphan),
        n: change.n + (index + 1) / (orphans.length + 1),
      }));
      return editQueue({ put: [merged, ...again], remove: [refused] });
    });

  async function settleRefusal(change, { status, code, fields }) {
    markStale(OWN_SECTIONS);
    // The server may have refused it only because it had lost what the change builds on.
    if (await pull()) return;
    const targetIsGone = status === 404 && change.kind !== 'create';
    if (targetIsGone) await remove(change);
    else await onDisk(() => isQueued(change) && editQueue({ put: [{ ...change, refused: { status, code, fields } }] }));
  }

  async function deliver(change) {
    const refused = queue.find((other) => other.refused && other.n < change.n && sameRecord(other, change));
    if (refused) return takeOver(refused, change);
    try {
      await call(...requestFor(change), { key: change.key });
    } catch (error) {
      if (!REFUSALS.includes(error.status)) throw error;
      return settleRefusal(change, error);
    }
    delivered.add(change.key);
    markStale(change.section === 'trips' ? ['trips', 'plan-items'] : [change.section]);
  }

  const run = sharedTurns(async () => {
    for (;;) {
      const next = queue.find((change) => !change.refused && !delivered.has(change.key));
      if (next) await deliver(next);
      else if (stale.size) await pull();
      else return;
    }
  });

  onChange({ mirror, queue });

  return {
    /** Queues changes. Two browser tabs share the disk, so places in the queue follow the clock where it moves. */
    save: (changes) =>
      onDisk(() => editQueue({ put: numbered(changes, Math.max((queue.at(-1)?.n ?? 0) + 1, Date.now())) })),

    /** Sends the queue, then fetches what it touched and `sections`. Rejects where it could not finish. */
    sync(sections = []) {
      markStale(sections);
      return run();
    },

    retry: (change) => onDisk(() => isQueued(change) && editQueue({ put: [retried(change)] })),
    discard: remove,

    /** Resolves once nothing more will be sent or written. */
    close() {
      closed = true;
      return diskTurn(() => {});
    },
  };
}
