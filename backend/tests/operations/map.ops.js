import path from 'node:path';
import { streetRoute, whereAmI } from '#rules/index.js';
import { checkStreets } from '#rules/streets/load.js';
import { runCli } from '#testing/serverProcess.js';
import { hasPublicExtracts, QATAR } from '#testing/streets/publicExtracts.js';
import { expectQuickest } from '../support/expectQuickest.js';
import { useDeployment } from './useDeployment.js';

const deployment = useDeployment();
const SOUQ = { lat: 25.2875, lng: 51.5335 };
const SHERATON = { lat: 25.3195, lng: 51.5364 };

(hasPublicExtracts ? describe : describe.skip)('Qatar, where ../shared/osm is present', () => {
  let streets;

  // The pack is read from a server restored on PostgreSQL, so every test below also shows that a backup keeps it.
  beforeAll(async () => {
    const { env, dataDir } = await deployment.database('embedded');
    const file = path.join(dataDir, 'copy.backup');
    await deployment.serve(env);
    await runCli(env, 'import', 'map', QATAR);
    await runCli(env, 'backup', file);
    const target = (await deployment.database('PostgreSQL')).env;
    await runCli(target, 'restore', file);
    const answer = await fetch(`${(await deployment.serve(target)).url}/api/map`);
    streets = checkStreets(new Uint8Array(await answer.arrayBuffer()));
  });

  test.each([
    ['the Museum of Islamic Art to the Sheraton', { lat: 25.295, lng: 51.5393 }, SHERATON, 6.2],
    ['the airport to Souq Waqif', { lat: 25.2599, lng: 51.6144 }, SOUQ, 13.3],
    ['Souq Waqif to Al Zubarah', SOUQ, { lat: 25.9769, lng: 51.0454 }, 104],
  ])('the drive from %s is near the shortest', (_, from, to, km) => {
    const share = streetRoute(streets, from, to, 'drive').metres / 1000 / km;
    expect(share).toBeGreaterThanOrEqual(0.95);
    expect(share).toBeLessThanOrEqual(1.25);
  });

  test('the Inland Sea has no road, and the Sheraton has an address', () => {
    expect(streetRoute(streets, SOUQ, { lat: 24.63, lng: 51.3 }, 'drive')).toEqual({ reason: 'no_road_at_end' });
    expect(whereAmI(streets, SHERATON)).toMatchObject({ street_en: 'Al Funduq Street', district_ar: 'الدفنة' });
  });

  test.each(['drive', 'walk'])('a thousand random routes cost what Dijkstra finds: %s', (mode) =>
    expectQuickest(streets, mode, { starts: 50, ends: 20 }),
  );
});
