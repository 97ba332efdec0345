import { api } from '../api';
import { chosenLanguage } from '../preferences';
import { fetchUser } from '../syncRequests';
import { currentUser, rememberUser } from './current';

export const updateUser = async (changes) => rememberUser(await api.put('/me', changes));

/** Also tells the server of a language chosen on this device, so that mail follows it. */
export async function refreshUser() {
  if (!currentUser()) return;
  const user = await fetchUser();
  await (user.language === chosenLanguage() ? rememberUser(user) : updateUser({ language: chosenLanguage() }));
}
