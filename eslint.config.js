import fs from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const foldersIn = (path) =>
  fs
    .readdirSync(path, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);
const SCREENS = './mobile/src/screens';
const app = (...folders) => folders.map((folder) => `./mobile/src/${folder}`);
const server = (...folders) => folders.map((folder) => `./backend/${folder}`);

// Imports run one way, and one screen's folder does not reach into another's.
const zones = [
  { target: './rules', from: ['./mobile', './backend'] },
  { target: './backend', from: './mobile' },
  { target: './mobile', from: './backend' },
  {
    target: app('components', 'hooks', 'services', 'store', 'i18n', 'styles', 'background'),
    from: app('screens', 'navigation'),
  },
  { target: app('services', 'store', 'i18n', 'styles'), from: app('components', 'hooks') },
  { target: server('models', 'database'), from: server('services', 'controllers', 'routes') },
  { target: server('services'), from: server('controllers', 'routes') },
  { target: server('controllers'), from: server('routes') },
  { target: './backend/routes/*.routes.js', from: server('services', 'models', 'database') },
  ...foldersIn(SCREENS).flatMap((audience) =>
    foldersIn(`${SCREENS}/${audience}`).map((screen) => ({
      target: `${SCREENS}/${audience}/${screen}`,
      from: SCREENS,
      except: [`./${audience}/${screen}`],
    })),
  ),
];

const MISSING_ON_HERMES = ['toSorted', 'toReversed', 'toSpliced'].map((property) => ({
  property,
  message: 'Hermes lacks it.',
}));

export default defineConfig([
  globalIgnores(['mobile/dist', 'mobile/generated', 'mobile/.expo', 'data', 'test-results', 'playwright-report']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    // Hooks are React's. `useBackend` and its kin in other tests are not.
    ignores: ['mobile/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['rules/**', 'mobile/src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_ON_HERMES,
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: ['**/*.test.js', '**/tests/**', '**/__mocks__/**', 'testing/contract/**'],
    languageOptions: { globals: globals.jest },
  },
]);
