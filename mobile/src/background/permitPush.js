// With an approval the server sends a silent push. Where the system passes it on, the PDFs are fetched while the app is
// closed. The task must be defined as the bundle loads, so all that it needs is loaded only when it runs.
import { defineTask } from 'expo-task-manager';

const TASK = 'fetch-permits';

defineTask(TASK, async () => (await import('#services/permit/fetchInBackground')).fetchInBackground());

export function listenForPermitPush() {
  import('expo-notifications').then(({ registerTaskAsync }) => registerTaskAsync(TASK)).catch(() => {});
}
