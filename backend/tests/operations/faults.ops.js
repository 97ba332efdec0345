import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { aPushToken, createFakePush } from '#testing/fakePush.js';
import { httpClient } from '#testing/apiClient.js';
import { aDocument, aPermitFor } from '#testing/permits.js';
import { makeVisit, recordsOf, visitWrites } from '#testing/visit.js';
import { eventually } from '../support/eventually.js';
import { useSmtpServer } from '../support/useSmtpServer.js';
import { useDeployment } from './useDeployment.js';

const KILLS = Number(process.env.KILLS ?? 50);
const VISITORS = 6;

const deployment = useDeployment();
const smtp = useSmtpServer();

/** Visitors who write without pause. A write with no answer is sent again under its key, as the app's queue does. */
async function startLoad(server, current) {
  const client = httpClient(() => ({ url: current().url }));
  const editor = client.as(await server.signInEditor());
  const load = { acknowledged: 0, running: true };

  async function acknowledge(person, method, path, body, options) {
    const key = randomUUID();
    const { status } = await eventually(async () => {
      const answer = await person[method](path, body, { ...options, key });
      if (answer.status >= 500) throw new Error(`${path}: ${answer.status}`);
      return answer;
    });
    expect([path, status]).toEqual([path, 200]);
    load.acknowledged += 1;
  }

  async function keepVisiting(visitor) {
    let visits = 0;
    for (; load.running; visits += 1) {
      for (const [who, ...write] of visitWrites().writes) await acknowledge({ visitor, editor }[who], ...write);
    }
    return { visitor, visits };
  }

  const visitors = await Promise.all(Array.from({ length: VISITORS }, () => server.signIn()));
  const finished = Promise.all(visitors.map((visitor) => keepVisiting(client.as(visitor))));
  finished.catch(() => (load.running = false));

  load.makeProgress = (writes) => {
    const goal = load.acknowledged + writes;
    return Promise.race([finished, eventually(() => expect(load.acknowledged).toBeGreaterThanOrEqual(goal))]);
  };

  load.expectNothingLostOrDoubled = async () => {
    load.running = false;
    for (const { visitor, visits } of await finished) {
      const records = await recordsOf(visitor);
      const each = (shape) => Array(visits).fill(shape);
      expect(records.trips).toMatchObject(each({ version: 1 }));
      expect(records['plan-items']).toMatchObject(each({ version: 1 }));
      expect(records.expenses).toMatchObject(each({ amount: '80', version: 2 }));
      const events = ['submitted', 'under_review', 'approved'].map((to_state) => ({ to_state }));
      expect(records.permits).toMatchObject(each({ state: 'approved', events }));
      expect(records['permit-documents']).toHaveLength(visits);
      for (const {
        id,
        document_ids: [document],
      } of records.permits) {
        expect((await visitor.get(`/permit/${id}/pdf`)).body).toEqual(Buffer.from(aPermitFor(id).pdf.bytes));
        expect((await visitor.get(`/permit/${id}/documents/${document}`)).body).toEqual(
          Buffer.from(aDocument({ id }).file.bytes),
        );
      }
    }
  };
  return load;
}

test.each(['embedded', 'PostgreSQL'])(`${KILLS} kills under load lose and double nothing (%s)`, async (kind) => {
  const { env } = await deployment.database(kind);
  let server = await deployment.serve(env);
  const load = await startLoad(server, () => server);
  for (let kill = 0; kill < KILLS; kill += 1) {
    await load.makeProgress(5);
    await sleep((kill * 7) % 50);
    await server.stop('SIGKILL');
    server = await deployment.serve(env);
  }
  await load.expectNothingLostOrDoubled();
});

test('PostgreSQL crashing under load loses and doubles nothing, and the server lives', async () => {
  const server = await deployment.serve((await deployment.database('PostgreSQL')).env);
  const load = await startLoad(server, () => server);
  for (let crash = 0; crash < 5; crash += 1) {
    await load.makeProgress(20);
    deployment.cluster.crashAndRestart();
  }
  await load.expectNothingLostOrDoubled();
});

test('the health check follows the database', async () => {
  const server = await deployment.serve((await deployment.database('PostgreSQL')).env);
  await deployment.cluster.whileDown(async () => {
    expect((await server.guest.get('/health')).status).toBe(503);
    expect((await server.guest.get('/sync/places')).body.error.code).toBe('unavailable');
  });
  expect((await server.guest.get('/health')).status).toBe(200);
});

test('with SMTP and push down, requests answer and the messages go out later', async () => {
  const push = createFakePush();
  await push.start();
  deployment.later(push.stop);
  const { env } = await deployment.database('PostgreSQL');
  const first = await deployment.serve(env);
  const sessions = { visitor: await first.signIn(), editor: await first.signInEditor() };
  await first.stop();

  smtp.down = true;
  push.beforeSend = () => 500;
  const server = await deployment.serve({
    ...env,
    ...smtp.settings,
    ...push.settings,
    EDITOR_EMAILS: sessions.editor.user.email,
  });
  const [visitor, editor, token] = [server.as(sessions.visitor), server.as(sessions.editor), aPushToken()];
  await visitor.post('/me/push-token', { token, language: 'en' });
  await makeVisit({ visitor, editor });
  await eventually(() => expect(push.requests).toBeGreaterThan(0));
  expect([smtp.mails, push.sent]).toEqual([[], []]);

  smtp.down = false;
  push.beforeSend = undefined;
  const mails = () => smtp.mails.filter(({ to }) => to.text === visitor.user.email);
  // The approval also sends a silent push, for the app to fetch its PDF.
  await eventually(() => expect([mails().length, push.sentTo(token).length]).toEqual([3, 4]), 180);
});
