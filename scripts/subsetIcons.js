// The icon font has 7,000 glyphs. The web build gets those whose names appear as strings in the app's source.
import fs from 'node:fs/promises';
import subsetFont from 'subset-font';
import { fromRoot } from './run.js';

const VENDOR = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

export async function subsetIcons(sources) {
  const all = JSON.parse(await fs.readFile(fromRoot(`${VENDOR}/glyphmaps/MaterialCommunityIcons.json`)));
  const code = await Promise.all(
    sources.filter((file) => file.endsWith('.js')).map((file) => fs.readFile(file, 'utf8')),
  );
  const names = [...new Set(code.join('').match(/(?<=['"])[a-z\d-]+(?=['"])/g))]
    .filter((name) => Object.hasOwn(all, name))
    .sort();
  const glyphs = Object.fromEntries(names.map((name) => [name, all[name]]));
  const font = await fs.readFile(fromRoot(`${VENDOR}/Fonts/MaterialCommunityIcons.ttf`));

  const folder = fromRoot('mobile/generated');
  await fs.mkdir(folder, { recursive: true });
  await fs.writeFile(
    `${folder}/icons.ttf`,
    await subsetFont(font, String.fromCodePoint(...Object.values(glyphs)), { targetFormat: 'sfnt' }),
  );
  await fs.writeFile(
    `${folder}/icons.js`,
    `import { iconSet } from '../web/iconSet';\nexport default iconSet(${JSON.stringify(glyphs)}, require('./icons.ttf'));\n`,
  );
}
