// An eSIM's activation code lets anyone install it, so it stays in this device's keychain: out of the store, React
// Query's cache, every address and every request. Each has a key of its own, since a keychain holds only small values.
import { storedRecord } from './storage/records';
import { secrets } from './storage/secrets';

const MOST_CODES = 12;
const slotAt = (slot) => storedRecord(`esim-code-${slot}`, secrets);
const readSlots = () => Promise.all(Array.from({ length: MOST_CODES }, (_, slot) => slotAt(slot).read()));

/** `[{slot, name, code, address, matchingId}]` */
export const keptCodes = async () => (await readSlots()).flatMap((kept, slot) => (kept ? { ...kept, slot } : []));

/** Keeping a code again only renames it. */
export async function keepCode(entry) {
  const slots = await readSlots();
  const same = slots.findIndex((kept) => kept?.code === entry.code);
  const slot = same >= 0 ? same : slots.findIndex((kept) => !kept);
  if (slot < 0) throw Object.assign(new Error('No room for another code'), { code: 'too_many_activation_codes' });
  await slotAt(slot).write({ ...entry, name: entry.name || slots[slot]?.name });
}

export const forgetCode = ({ slot }) => slotAt(slot).remove();
