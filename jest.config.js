// The rules and the backend, as Node runs them. The app's tests have their own config in mobile/.
const node = {
  testEnvironment: 'node',
  transform: {},
  modulePathIgnorePatterns: ['<rootDir>/mobile/', '<rootDir>/data/'],
};

export default {
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    { ...node, displayName: 'rules', testMatch: ['<rootDir>/rules/**/*.test.js'] },
    {
      ...node,
      displayName: 'api',
      testMatch: ['<rootDir>/backend/**/*.test.js'],
      globalSetup: './backend/tests/support/globalSetup.js',
    },
  ],
};
