import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import request from 'supertest';
import { ROOT } from '../../../scripts/run.js';
import { SPECIMEN_HOLDER, specimenPage } from '#testing/passports/specimen.js';
import { makeVisit } from '#testing/visit.js';
import { useDeployment } from './useDeployment.js';

const deployment = useDeployment();
const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd, maxBuffer: 2 ** 26 });

test('the package, installed in an empty folder, runs the whole product without the phone toolchain', async () => {
  const { env, dataDir: folder } = await deployment.database('embedded');
  const [{ filename, files }] = JSON.parse((await npm(ROOT, 'pack', '--json', '--pack-destination', folder)).stdout);
  expect(files.map((file) => file.path).filter((name) => /^data\/|\.env$|\btest|^mobile\/(?!dist)/.test(name))).toEqual(
    [],
  );
  await fs.writeFile(path.join(folder, 'package.json'), '{}');
  await npm(folder, 'install', '--prefer-offline', `./${filename}`);
  expect(
    (await fs.readdir(path.join(folder, 'node_modules'))).filter((name) => /^(expo|react.*|metro)$/.test(name)),
  ).toEqual([]);

  const server = await deployment.serve(env, path.join(folder, 'node_modules/.bin/visitor-companion'));
  await makeVisit({ visitor: await server.signIn(), editor: await server.signInEditor() });
  const reader = await server.signIn();
  const { body } = await reader.post('/permit/read-passport', undefined, { form: { photo: specimenPage() } });
  expect(body).toMatchObject(SPECIMEN_HOLDER);
  const page = await request(server.url)
    .get('/emergency')
    .expect(200)
    .expect('Content-Security-Policy', /default-src 'none';script-src 'self' 'wasm-unsafe-eval';/);
  const { text: worker } = await request(server.url).get('/sw.js').expect(200);
  const addresses = [...page.text.matchAll(/src="\/([^"]+)"/g), ...worker.matchAll(/url:"([^"]+)"/g)].map(
    ([, address]) => address,
  );
  expect(addresses.length).toBeGreaterThan(5);
  for (const address of addresses) await request(server.url).get(`/${address}`).expect(200);
});
