export async function startActivityAsync() {}
