import { BackgroundNotificationTaskResult as Result } from 'expo-notifications';
import { queryClient } from '../queryClient';
import { currentUser, restoreSession } from '../session';
import { refreshPermits } from './actions';
import { everyCopyQuery } from './copies';

/** Fetches the applications and their PDFs, with no screen. */
export async function fetchInBackground() {
  try {
    if (!currentUser()) await restoreSession();
    await refreshPermits();
    await Promise.all(everyCopyQuery().map((copy) => queryClient.fetchQuery(copy)));
    return Result.NewData;
  } catch {
    return Result.Failed;
  }
}
