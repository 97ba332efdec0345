import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { build } from 'esbuild';

const require = createRequire(import.meta.url);
const FOLDERS = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const HERMES = path.join(
  path.dirname(require.resolve('hermes-engine-cli/package.json')),
  FOLDERS[process.platform],
  'hermes',
);

/** The command-line Hermes is built for x64 alone. */
export const hermesRuns = process.arch === 'x64';

const PRESET = [
  require.resolve('@babel/preset-env'),
  { targets: 'ie 11', modules: false, exclude: ['transform-regenerator', 'transform-typeof-symbol'] },
];

/** This Hermes has neither classes nor block scope. Babel goes file by file, as it takes minutes over a large bundle. */
async function lowered(file) {
  const options = { configFile: false, babelrc: false, compact: true, sourceType: 'unambiguous', presets: [PRESET] };
  return { contents: (await require('@babel/core').transformFileAsync(file.path, options)).code };
}

/** Runs a module's default export on Hermes, the phone's engine, and resolves to what it returns, by way of JSON. */
export async function onHermes(moduleUrl) {
  const contents = `import main from ${JSON.stringify(fileURLToPath(moduleUrl))}; print(JSON.stringify(main()));`;
  const bundle = await build({
    stdin: { contents, resolveDir: '/' },
    bundle: true,
    write: false,
    format: 'iife',
    target: 'es5',
    supported: { generator: true },
    plugins: [{ name: 'lower', setup: (bundler) => bundler.onLoad({ filter: /\.[cm]?js$/ }, lowered) }],
  });
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'hermes-'));
  try {
    await fs.writeFile(path.join(folder, 'bundle.js'), bundle.outputFiles[0].text);
    const { stdout } = await promisify(execFile)(HERMES, ['-O', '-w', 'bundle.js'], {
      cwd: folder,
      maxBuffer: 2 ** 28,
    });
    return JSON.parse(stdout);
  } finally {
    await fs.rm(folder, { recursive: true });
  }
}
