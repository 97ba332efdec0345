// Rows of the access table: a guest, the owner, another visitor, an editor.
export const anyone = (status = 200) => [status, status, status, status];
export const signedIn = (status = 200) => [401, status, status, status];
export const ownerOnly = (status = 200) => [401, status, 404, 404];
export const editorsOnly = (status = 200) => [401, 403, 403, status];

/** The rows for a collection of own records. `sample(owner)` gives a record that the owner can create. */
export function ownRecordAccess(path, sample, change) {
  async function created(owner) {
    const record = await sample(owner);
    await owner.post(path, record);
    return record;
  }
  const atId = (body) => async (owner) => ({ path: `${path}/${(await created(owner)).id}`, body });
  return {
    [`POST ${path}`]: [ownerOnly(), async (owner) => ({ body: await created(owner) })],
    [`PUT ${path}/:id`]: [ownerOnly(), atId(change)],
    [`DELETE ${path}/:id`]: [ownerOnly(204), atId()],
  };
}
