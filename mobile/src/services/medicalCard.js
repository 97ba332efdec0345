// Medical cards never leave the device. An account's goes with the rest of its data at sign-out. A guest's belongs to
// nobody, so it joins an account only when that person says that it is theirs.
import { check } from '@visitor-companion/rules/common/check.js';
import { isBlankCard, medicalCardSchema } from '@visitor-companion/rules/emergency/medicalCard.js';
import { accountFolder } from './account/disk';
import { queryClient } from './queryClient';
import { storedRecord } from './storage/records';

const nameOf = (user) => `${user ? accountFolder(user) : 'guest'}/medical-card`;

export const medicalCardKey = (user) => ['medical-card', nameOf(user)];

/** The number that rings, or undefined. A contact may live anywhere, so the country code is never assumed. */
export const ringingNumber = async (text) => (await import('@visitor-companion/rules/common/phone.js')).readPhone(text);

/** The card of a user, or with none the guest's. Null where there is none, or it is damaged. */
export async function readMedicalCard(user) {
  const { value } = check(medicalCardSchema, await storedRecord(nameOf(user)).read());
  if (isBlankCard(value)) return null;
  // A stored number may hold a trunk zero. The card shows even where the number cannot be mended.
  const mended = value.contact_phone && (await ringingNumber(value.contact_phone).catch(() => {}));
  return mended ? { ...value, contact_phone: mended } : value;
}

/** Saving a blank card removes it. */
export async function saveMedicalCard(user, card) {
  const stored = storedRecord(nameOf(user));
  await (isBlankCard(card) ? stored.remove() : stored.write(card));
  queryClient.setQueryData(medicalCardKey(user), isBlankCard(card) ? null : card);
}

export async function claimGuestCard(user) {
  const card = await readMedicalCard(null);
  if (!card) return;
  await saveMedicalCard(user, card);
  await saveMedicalCard(null, null);
}
