import { setTimeout as sleep } from 'node:timers/promises';

/** Tries `check` until it stops throwing, for at most `seconds`. */
export async function eventually(check, seconds = 60) {
  for (const deadline = Date.now() + seconds * 1000; ; await sleep(50)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}
