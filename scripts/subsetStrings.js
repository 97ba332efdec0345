// The web build launches with the strings whose keys appear in the code of the launch. See mobile/web/stringTables.js.
import fs from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { fromRoot } from './run.js';

const SRC = fromRoot('mobile/src');
/** A whole key in quotes, or the start of one before `${`. */
const KEY = /(?<=['"`])\w+\.[\w.-]*(?=['"`]|\$\{)/g;

const bundle = async (entry, options) =>
  (await build({ entryPoints: [entry], bundle: true, write: false, format: 'esm', ...options })).outputFiles[0].text;

/** Leaves out packages, the strings, and what `onDemand` loads, which waits for all the strings. */
async function resolveForLaunch({ path: name, kind, importer, resolveDir }, resolve) {
  const onDemand = kind === 'dynamic-import' && /\bload: |\bonDemand\(/.test(await fs.readFile(importer, 'utf8'));
  if (onDemand || name.endsWith('/stringTables')) return { external: true };
  if (name.startsWith('#')) return resolve(path.join(SRC, name.slice(1)), { kind, resolveDir });
  if (/^(\.|@visitor-companion\/)/.test(name) || path.isAbsolute(name)) return undefined;
  return { external: true };
}

const launchCode = () =>
  bundle(fromRoot('mobile/index.js'), {
    loader: { '.js': 'jsx', '.svg': 'empty', '.png': 'empty' },
    resolveExtensions: ['.web.js', '.js'],
    plugins: [
      {
        name: 'launch',
        setup: ({ onResolve, resolve }) => onResolve({ filter: /./ }, (wanted) => resolveForLaunch(wanted, resolve)),
      },
    ],
  });

/** The entries of a table whose keys begin with one of `beginnings`. */
function pick(table, beginnings, parent = '') {
  const picked = {};
  for (const [name, entry] of Object.entries(table)) {
    const key = parent + name;
    if (beginnings.some((beginning) => key.startsWith(beginning))) picked[name] = entry;
    else if (!Array.isArray(entry) && beginnings.some((beginning) => beginning.startsWith(`${key}.`)))
      picked[name] = pick(entry, beginnings, `${key}.`);
  }
  return picked;
}

export async function subsetStrings() {
  const [code, strings] = await Promise.all([launchCode(), bundle(path.join(SRC, 'i18n/strings/index.js'))]);
  const { VISITOR_STRINGS } = await import(`data:text/javascript,${encodeURIComponent(strings)}`);
  const keys = [...new Set(code.match(KEY))];
  await fs.mkdir(fromRoot('mobile/generated'), { recursive: true });
  await fs.writeFile(
    fromRoot('mobile/generated/strings.js'),
    `import { stringTables } from '../web/stringTables';
export const { launchTables, homeTables, laterTables } = stringTables(${JSON.stringify(VISITOR_STRINGS.map((table) => pick(table, keys)))});\n`,
  );
}
