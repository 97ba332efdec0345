// A stand-in for Expo's push service, written from its server SDK and its documented limits and errors.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';

export const aPushToken = () => `ExponentPushToken[${randomUUID()}]`;

const refusal = (code, details) => ({ errors: [{ code, message: code, details }] });
const failure = (error) => ({ status: 'error', message: error, details: { error } });

/**
 * Call `start()`, give `settings` to the server, and `stop()` at the end.
 *
 *   sent, sentTo(token)           the messages that were taken
 *   breaches                      each of Expo's limits that was broken
 *   ticketErrors, receiptErrors   Maps from a token to an error, such as 'DeviceNotRegistered'
 *   foreign                       a Set of tokens that belong to another Expo project
 *   beforeSend(number)            may be set; a status that it resolves to is that request's answer
 */
export function createFakePush() {
  const push = {
    sent: [],
    sentTo: (token) => push.sent.filter(({ to }) => to === token),
    breaches: [],
    ticketErrors: new Map(),
    receiptErrors: new Map(),
    foreign: new Set(),
    requests: 0,
  };
  const tokenOfTicket = new Map();
  let lastSecond = [];

  function checkLimits(messages) {
    const now = performance.now();
    lastSecond = [...lastSecond.filter(({ at }) => now - at < 1000), { at: now, count: messages.length }];
    if (lastSecond.reduce((sum, { count }) => sum + count, 0) > 600) push.breaches.push('600 messages a second');
    if (messages.length > 100) push.breaches.push('100 messages a request');
    if (messages.some((message) => Buffer.byteLength(JSON.stringify(message)) > 4096))
      push.breaches.push('4,096 bytes');
  }

  function ticketFor(message) {
    if (push.ticketErrors.has(message.to)) return failure(push.ticketErrors.get(message.to));
    const id = randomUUID();
    tokenOfTicket.set(id, message.to);
    push.sent.push(message);
    return { status: 'ok', id };
  }

  function receiptFor(id) {
    const error = push.receiptErrors.get(tokenOfTicket.get(id));
    return error ? failure(error) : { status: 'ok' };
  }

  const app = express().use(express.json({ limit: '1mb' }));
  app.post('/--/api/v2/push/send', async ({ body: messages, headers }, response) => {
    checkLimits(messages);
    push.authorization = headers.authorization;
    push.requests += 1;
    const status = await push.beforeSend?.(push.requests);
    if (status) return response.status(status).json(refusal(status === 429 ? 'TOO_MANY_REQUESTS' : 'API_ERROR'));
    const tokens = messages.map(({ to }) => to);
    const [ours, theirs] = [false, true].map((foreign) => tokens.filter((to) => push.foreign.has(to) === foreign));
    if (ours.length && theirs.length)
      return response
        .status(400)
        .json(refusal('PUSH_TOO_MANY_EXPERIENCE_IDS', { '@us/app': ours, '@them/app': theirs }));
    return response.json({ data: messages.map(ticketFor) });
  });
  app.post('/--/api/v2/push/getReceipts', ({ body: { ids } }, response) => {
    if (ids.length > 1000) push.breaches.push('1,000 receipts a request');
    response.json({
      data: Object.fromEntries(ids.filter((id) => tokenOfTicket.has(id)).map((id) => [id, receiptFor(id)])),
    });
  });

  let server;
  push.start = async () => {
    await once((server = app.listen(0, '127.0.0.1')), 'listening');
    push.settings = { EXPO_BASE_URL: `http://127.0.0.1:${server.address().port}` };
  };
  push.stop = () => {
    const closed = once(server.close(), 'close');
    server.closeAllConnections();
    return closed;
  };
  return push;
}
