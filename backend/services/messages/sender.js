import { setTimeout as sleep } from 'node:timers/promises';
import { logFailure } from '#backend/utils/logger.js';
import { mailUnderWay, sendNextMail } from './mailQueue.js';
import { sendNextPushes } from './pushSender.js';
import { queueEvents } from './wake.js';

const LOOK_AGAIN_MS = 1000;
const LONGEST_STOP_MS = 25_000;

// They run side by side, so that a dead mail server does not hold pushes up, nor the other way round.
const CHANNELS = [sendNextMail, sendNextPushes];

async function drain(sendNext, signal) {
  while (!signal?.aborted) {
    const pause = await sendNext();
    if (pause === undefined) return;
    // 2 ms more, since a timer that fired early would find the pause between push requests not yet over.
    await sleep(pause && pause + 2);
  }
}

/** Sends all that is due now. A message that fails stays queued for later. */
export async function sendQueued() {
  do {
    await Promise.all(mailUnderWay);
    await Promise.all(CHANNELS.map((sendNext) => drain(sendNext)));
  } while (mailUnderWay.size);
}

async function keepDraining(sendNext, signal) {
  let rest;
  const wake = () => rest.abort();
  queueEvents.on('queued', wake);
  signal.addEventListener('abort', wake);
  while (!signal.aborted) {
    rest = new AbortController();
    await drain(sendNext, signal).catch((error) => logFailure('The message sender', error));
    await sleep(LOOK_AGAIN_MS, null, { signal: rest.signal }).catch(() => {});
  }
  queueEvents.off('queued', wake);
}

/** Sends messages as they fall due. After `signal` it gives those under way a while to finish. */
export async function keepSending(signal) {
  if (!signal.aborted) await Promise.all(CHANNELS.map((sendNext) => keepDraining(sendNext, signal)));
  await Promise.race([Promise.all(mailUnderWay), sleep(LONGEST_STOP_MS, null, { ref: false })]);
}
