import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import pg from 'pg';
import { httpClient } from '#testing/apiClient.js';
import { freePort } from '#testing/postgresCluster.js';
import { enrol } from '#testing/secondFactor.js';
import { anEmail, aTrip } from '#testing/samples.js';
import { makeVisit } from '#testing/visit.js';
import { eventually } from '../support/eventually.js';
import { useSmtpServer } from '../support/useSmtpServer.js';
import { useDeployment } from './useDeployment.js';

const deployment = useDeployment();
const smtp = useSmtpServer();

const mailsTo = (email) => smtp.mails.filter(({ to }) => to.text === email);
const codeFor = (email) => eventually(() => mailsTo(email).at(-1).subject.slice(0, 6));
const clientOf = (url) => httpClient(() => ({ url }), codeFor);

/** nginx with the configuration that we ship, moved to loopback and without its certificate. */
async function startNginx(folder, upstreams) {
  const address = `127.0.0.1:${await freePort()}`;
  const site = (await fs.readFile(new URL('../../../deploy/nginx.conf', import.meta.url), 'utf8'))
    .replace(/127\.0\.0\.1:808(\d)/g, (_, n) => `127.0.0.1:${new URL(upstreams[n - 1].url).port}`)
    .replace('443 ssl', address)
    .replace(/ssl_certificate.*/g, '')
    .replace('/var/log/nginx', folder);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map((name) => `${name}_temp_path ${folder}/${name};`)
    .join('');
  await fs.writeFile(
    path.join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid ${folder}/pid; events {} http { access_log off; ${scratch}\n${site} }`,
  );
  const nginx = spawn('nginx', ['-e', `${folder}/error.log`, '-c', `${folder}/nginx.conf`], {
    stdio: 'inherit',
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
  });
  deployment.later(() => nginx.kill() && once(nginx, 'exit'));
  const front = clientOf(`http://${address}`);
  await eventually(() => front.guest.get('/health').expect(200));
  return front;
}

async function startTwoBehindNginx() {
  const { env, dataDir } = await deployment.database('PostgreSQL');
  const editorEmail = anEmail();
  const production = {
    ...env,
    ...smtp.settings,
    NODE_ENV: 'production',
    PUBLIC_URL: 'https://guide.example.test',
    TRUST_PROXY: '1',
    JWT_SECRET: 's'.repeat(32),
    DATA_KEY: 'k'.repeat(32),
    EDITOR_EMAILS: editorEmail,
  };
  const servers = await Promise.all([deployment.serve(production), deployment.serve(production)]);
  expect(await fs.readdir(dataDir)).toEqual([]);
  const front = await startNginx(dataDir, servers);
  const editor = await front.signIn(editorEmail);
  await enrol(editor);
  return {
    env,
    servers,
    front,
    editor,
    processes: servers.map(({ url }) => clientOf(url)),
  };
}

test('two processes that start together behind nginx act as one', async () => {
  const { env, front, editor, processes } = await startTwoBehindNginx();
  const [one, two] = processes;
  expect((await front.guest.get('/sync/emergency')).body.items).toHaveLength(3);

  const visitor = await front.signIn();
  await makeVisit({ visitor, editor });
  const [ride] = (await two.guest.get('/sync/rides')).body.items;
  await one.as(editor).put(`/editor/rides/${ride.id}`, { name: 'Renamed' }).expect(200);
  expect((await two.guest.get('/sync/rides')).body.items).toContainEqual(expect.objectContaining({ name: 'Renamed' }));

  await two
    .as(visitor)
    .get('/me')
    .expect(200)
    .expect('Cache-Control', 'no-store')
    .expect('Strict-Transport-Security', /max-age=\d{8}/);
  await one.as(visitor).post('/auth/logout');
  await two.as(visitor).get('/me').expect(401);

  const email = anEmail();
  const statuses = [];
  for (let n = 0; n < 12; n += 1) statuses.push((await processes[n % 2].guest.post('/auth/code', { email })).status);
  expect(statuses).toEqual([...Array(10).fill(204), 429, 429]);

  const database = new pg.Client(env.DATABASE_URL);
  await database.connect();
  deployment.later(() => database.end());
  await eventually(async () => expect((await database.query('TABLE queued_mail')).rows).toEqual([]));
  // The code, then one mail for each of the three changes, though both processes send.
  expect(mailsTo(visitor.user.email)).toHaveLength(4);
});

test('shutdown finishes a request in flight, and the other process carries on', async () => {
  const { servers, front } = await startTwoBehindNginx();
  const visitor = await front.signIn();
  const trip = aTrip();
  const headers = {
    Authorization: `Bearer ${visitor.token}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
  };
  const slow = http.request(`${servers[0].url}/api/trips`, { method: 'POST', headers });
  slow.flushHeaders();
  await once(slow, 'continue');

  const stopped = servers[0].stop();
  await eventually(() => expect(servers[0].guest.get('/health')).rejects.toThrow());
  const [response] = await once(slow.end(JSON.stringify(trip)), 'response');
  expect(response.resume().statusCode).toBe(200);
  await stopped;
  for (let n = 0; n < 4; n += 1) expect((await visitor.get('/sync/trips')).body.items).toMatchObject([trip]);
});
