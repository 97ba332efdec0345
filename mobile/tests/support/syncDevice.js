import { withChanges } from '#services/account/changes';
import { openSyncEngine } from '#services/account/syncEngine';

export const byId = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));

export const FAULTS = ['fine', 'fine', 'unreachable', 'lost reply', 'duplicate', 'expired', 'crash'];

/** A device whose next calls and disk writes go wrong as `faults` says. */
export async function createDevice(api, email) {
  const stored = { mirror: {}, queue: new Map() };
  const phone = { faults: [], token: api.signIn(email).token };
  const writing = (work) => async (value) => {
    if (phone.faults[0] === 'crash') throw new Error(phone.faults.shift());
    work(structuredClone(value));
  };
  const disk = {
    load: async () =>
      structuredClone({ mirror: stored.mirror, queue: [...stored.queue.values()].sort((a, b) => a.n - b.n) }),
    saveMirror: writing((mirror) => (stored.mirror = mirror)),
    put: writing((changes) => changes.forEach((change) => stored.queue.set(change.key, change))),
    remove: writing((changes) => changes.forEach((change) => stored.queue.delete(change.key))),
  };

  async function send(method, path, body, { key, params }) {
    const fault = phone.faults[0] === 'crash' ? undefined : phone.faults.shift();
    if (fault === 'unreachable') throw new Error(fault);
    const call = { method, path, body, key, query: params, token: fault === 'expired' ? 'old' : phone.token };
    if (fault === 'duplicate') await api.handle(call);
    const answer = await api.handle(call);
    if (fault === 'lost reply') throw new Error(fault);
    if (answer.status >= 400) throw Object.assign(new Error(), { status: answer.status }, answer.body.error);
    return answer.body;
  }

  const fetchPage = (collection, since) => send('GET', `/sync/${collection}`, undefined, { params: { since } });

  phone.restart = async () => {
    await phone.engine?.close();
    phone.engine = await openSyncEngine({ send, fetchPage, disk, onChange: (state) => (phone.state = state) });
  };
  phone.records = (collection) =>
    withChanges(collection, phone.state.mirror[collection]?.items ?? [], phone.state.queue);
  await phone.restart();
  return phone;
}
