import { scratchDatabase } from '#testing/scratchDatabase.js';
import { spawnServer } from '#testing/serverProcess.js';
import { closeRuntime, openRuntime } from '../runtime.js';
import { checkReceipts } from '../services/messages/pushReceipts.js';
import { eventually } from './support/eventually.js';
import { addDevices, addUpdate, countOf, deviceNumber, passTime } from './support/messages.js';
import { useFakePush } from './support/useFakePush.js';

const DEVICES = 10_000;
const push = useFakePush();
let database;
let servers = [];

async function withDatabase(work) {
  await openRuntime({ ...database.env, ...push.settings });
  return work().finally(closeRuntime);
}

/** A PostgreSQL server is shared by two processes. The embedded database can have only one. */
async function startServers() {
  const env = { ...database.env, ...push.settings };
  servers = await Promise.all(Array.from({ length: env.DATABASE_URL ? 2 : 1 }, () => spawnServer(env)));
}
const stopServers = (signal) => Promise.all(servers.map((server) => server.stop(signal)));

afterAll(async () => {
  await stopServers('SIGKILL');
  await database?.discard();
});

// Expo's rate alone makes this last twenty seconds.
test("10,000 devices are each told once, within Expo's limits, through a 429, a 500 and a kill -9", async () => {
  database = await scratchDatabase();
  await withDatabase(async () => {
    await addDevices(DEVICES);
    await addUpdate(new Date(Date.now() - 1000));
  });
  for (let n = 1; n <= 50; n += 1) {
    push.ticketErrors.set(deviceNumber(n), 'DeviceNotRegistered');
    push.receiptErrors.set(deviceNumber(n + 50), 'DeviceNotRegistered');
  }

  const underWay = new Promise((resolve) => {
    push.beforeSend = (number) => (number === 30 ? new Promise(resolve) : { 5: 429, 10: 500 }[number]);
  });
  await startServers();
  const answer = await underWay;
  await stopServers('SIGKILL');
  answer(503);

  await withDatabase(passTime);
  await startServers();
  await eventually(() => expect(push.sent.length).toBeGreaterThanOrEqual(DEVICES - 50), 180);
  await stopServers();

  expect(push.breaches).toEqual([]);
  expect([push.sent.length, new Set(push.sent.map(({ to }) => to)).size]).toEqual([DEVICES - 50, DEVICES - 50]);
  expect(push.sent.filter(({ to, title }) => /[02468]\]/.test(to) !== (title === 'إشعار تجريبي'))).toEqual([]);
  await withDatabase(async () => {
    await passTime();
    await checkReceipts();
    expect([await countOf('push_tokens'), await countOf('push_deliveries')]).toEqual([DEVICES - 100, 0]);
  });
}, 240_000);
