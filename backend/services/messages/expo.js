import { settings } from '#backend/config/settings.js';

export const MESSAGES_PER_REQUEST = 100;
export const RECEIPTS_PER_REQUEST = 300;
export const TIMEOUT_SECONDS = 20;

async function client() {
  // The SDK takes its address from the environment, once, as it loads.
  if (settings.expoBaseUrl) process.env.EXPO_BASE_URL = settings.expoBaseUrl.replace(/\/+$/, '');
  const { Expo } = await import('expo-server-sdk');
  return new Expo({ accessToken: settings.expoAccessToken });
}

/** The SDK would wait five minutes for a server that has stopped answering. */
async function inTime(call) {
  let timer;
  const late = new Promise((_, reject) => {
    timer = setTimeout(reject, TIMEOUT_SECONDS * 1000, Object.assign(new Error('No answer'), { code: 'ETIMEDOUT' }));
  });
  return Promise.race([call, late]).finally(() => clearTimeout(timer));
}

/** One ticket for each message, in order. */
export const fetchTickets = async (messages) => inTime((await client()).sendPushNotificationsAsync(messages));

/** Receipts by ticket id. One that is not ready is missing. */
export const fetchReceipts = async (ids) => inTime((await client()).getPushNotificationReceiptsAsync(ids));
