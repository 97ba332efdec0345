const fs = require('node:fs');

const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'uuid',
  'immer',
  'react-redux',
  '@reduxjs',
  'kdbush',
  'flatbush',
  'flatqueue',
  'mrz',
  'ics',
  'nanoid',
  'p-limit',
  'yocto-queue',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: __dirname,
  testMatch: ['<rootDir>/**/*.test.js'],
  transform: {
    '\\.[mc]?[jt]sx?$': [
      'babel-jest',
      { configFile: require.resolve('./babel.config.js'), caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  // Jest, too, takes a target of package.json's `imports` as an exact file.
  moduleNameMapper: { [`^#((${fs.readdirSync(`${__dirname}/src`).join('|')})(/.*)?)$`]: '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/mocks.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/eachTest.js'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, maxWorkers: '100%' };
