export const GRACE_DAYS = 7;

/** Until this instant a request can be cancelled, and from it the account is purged. */
export const deletionDueAt = (requestedAt) => new Date(new Date(requestedAt).getTime() + GRACE_DAYS * 86_400_000);

export const canCancelDeletion = (requestedAt, now) => now < deletionDueAt(requestedAt);
