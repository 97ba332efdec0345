// A phone's storage as each release wrote it must open in every later one. The files in testing/released/ never change.
import fs from 'node:fs';
import path from 'node:path';
import { act, screen } from '@testing-library/react-native';
import { currentRecords } from '../src/services/account';
import { openGuide } from '../src/services/guide';
import { readMedicalCards } from '../src/services/medicalCard';
import { copyQueries } from '../src/services/permit/copies';
import { files } from '../src/services/storage/files';
import { store } from '../src/store';
import { createFakeApi, device, launchApp } from './support/app';

const RELEASED = path.join(__dirname, '../../testing/released');

test.each(fs.readdirSync(RELEASED))('a phone from release %s opens whole, with no connection', async (release) => {
  const stored = JSON.parse(fs.readFileSync(path.join(RELEASED, release, 'phone.json')));
  for (const part of ['storage', 'secrets', 'files']) {
    device[part] = new Map(
      Object.entries(stored[part]).map(([name, value]) => [
        name,
        value.base64 ? Buffer.from(value.base64, 'base64') : value,
      ]),
    );
  }
  const api = createFakeApi();
  api.fail();
  await launchApp({ api, fresh: true });

  expect(await screen.findByText(/^Offline – last updated/)).toBeVisible();
  for (const [collection, records] of Object.entries(stored.records))
    expect(currentRecords(collection)).toMatchObject(records);
  expect(await act(() => openGuide('rides'))).toMatchObject(stored.rides);
  expect(await readMedicalCards(store.getState().session.user)).toMatchObject([stored.medicalCard]);
  const copy = await copyQueries(currentRecords('permits')[0])[0].queryFn();
  expect(String(await files.getBytes(copy.stored))).toContain('Specimen permit');
  expect(api.calls.find(({ token }) => token).token).toBe(stored.token);
});
