/** Safari and Firefox say nothing of the connection, so there it may be a roaming one. */
export async function isMetered() {
  const { connection } = navigator;
  return !connection || connection.type === 'cellular' || Boolean(connection.saveData);
}
