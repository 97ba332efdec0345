// Medical cards leave the device only as QR codes on its screen. An account's go with the rest of its data at sign-out.
// A guest's belong to nobody, so they join an account only when that person says that they are theirs.
import { cardsIn, isBlankCard } from '@visitor-companion/rules/emergency/medicalCard.js';
import { deviceFolder } from './account/disk';
import { queryClient } from './queryClient';
import { storedRecord } from './storage/records';

const nameOf = (user) => `${deviceFolder(user)}/medical-card`;

export const medicalCardsKey = (user) => ['medical-cards', nameOf(user)];

/** The number that rings, or undefined. A contact may live anywhere, so the country code is never assumed. */
export const ringingNumber = async (text) => (await import('@visitor-companion/rules/common/phone.js')).readPhone(text);

/** A stored number may hold a trunk zero. The card shows even where the number cannot be mended. */
async function mended(contact) {
  const phone = contact.phone && (await ringingNumber(contact.phone).catch(() => {}));
  return phone ? { ...contact, phone } : contact;
}

/** The cards of a user, or with none the guest's. */
export const readMedicalCards = async (user) =>
  Promise.all(
    cardsIn(await storedRecord(nameOf(user)).read()).map(async (card) => ({
      ...card,
      contacts: await Promise.all(card.contacts.map(mended)),
    })),
  );

async function write(user, cards) {
  const stored = storedRecord(nameOf(user));
  await (cards.length ? stored.write(cards) : stored.remove());
  queryClient.setQueryData(medicalCardsKey(user), cards);
  return cards;
}

/** Adds cards, or replaces those of the same ids. A blank one is removed. Resolves to all of the user's cards. */
export async function saveMedicalCards(user, ...changed) {
  const byId = new Map([...(await readMedicalCards(user)), ...changed].map((card) => [card.id, card]));
  return write(
    user,
    [...byId.values()].filter((card) => !isBlankCard(card)),
  );
}

export const removeMedicalCard = (user, { id }) => saveMedicalCards(user, { id, contacts: [] });

export async function claimGuestCards(user) {
  await saveMedicalCards(user, ...(await readMedicalCards(null)));
  await write(null, []);
}
