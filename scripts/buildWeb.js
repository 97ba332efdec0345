import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import { announce, EXPO_CLI, EXPO_ENV, fromRoot, ROOT, run } from './run.js';
import { appSources } from './sources.js';

const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };
const DIST = fromRoot('mobile/dist');
const STAMP = path.join(DIST, '.built-from');

async function fingerprint(sources) {
  const hash = createHash('sha256');
  hash.update(
    JSON.stringify(
      Object.entries(process.env)
        .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
        .sort(),
    ),
  );
  for (const file of [...sources, fromRoot('package-lock.json')])
    hash.update(path.relative(ROOT, file)).update(await fs.readFile(file));
  return hash.digest('hex');
}

/** No code of the launch is in Expo's shared script, so the page only names it. See mobile/web/asyncRequire.js. */
async function putOffSharedScript() {
  const page = path.join(DIST, 'index.html');
  const html = await fs.readFile(page, 'utf8');
  const [tag, src] = html.match(/<script src="([^"]*__common-[^"]*)"[^>]*><\/script>/);
  await fs.writeFile(
    page,
    html.replace(tag, '').replace('</head>', `<meta name="shared-script" content="${src}" />$&`),
  );
}

async function writeServiceWorker() {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: DIST,
    globPatterns: ['**/*.{html,js,css,ttf,png,svg,ico,wasm}'],
    // A visitor does not download the console.
    globIgnores: ['**/EditorNavigator-*.js'],
    swDest: path.join(DIST, 'sw.js'),
    navigateFallback: '/index.html',
    // The console's page comes from the server too: a kept page could ask for a chunk that an upgrade has replaced.
    navigateFallbackDenylist: [/^\/(api|editor)(\/|$)/],
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
}

/** Writes `<file>.br` beside each script and font, which the server sends to browsers that take it. */
async function precompress() {
  const names = (await fs.readdir(DIST, { recursive: true })).filter((name) =>
    /^(_expo|assets).*\.(js|ttf|wasm)$/.test(name),
  );
  const compress = async (file) =>
    fs.writeFile(`${file}.br`, await promisify(brotliCompress)(await fs.readFile(file), BROTLI));
  await Promise.all(names.map((name) => compress(path.join(DIST, name))));
}

/** Builds the web app into mobile/dist, unless that was built from these very sources. */
export async function ensureWebBuild() {
  const sources = await appSources();
  const wanted = await fingerprint(sources);
  if ((await fs.readFile(STAMP, 'utf8').catch(() => '')) === wanted) return;
  announce('Building the web app (about a minute)');
  await (await import('./subsetIcons.js')).subsetIcons(sources);
  await (await import('./subsetStrings.js')).subsetStrings();
  await run(process.execPath, [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', DIST], {
    cwd: fromRoot('mobile'),
    env: EXPO_ENV,
  });
  await putOffSharedScript();
  await Promise.all([writeServiceWorker(), precompress()]);
  await fs.writeFile(
    path.join(DIST, 'features.json'),
    JSON.stringify({ googleMaps: Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY_WEB) }),
  );
  await fs.writeFile(STAMP, wanted);
}
