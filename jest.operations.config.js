// Whole deployments: several processes, nginx, PostgreSQL, kills and the packed product.
import base from './jest.config.js';

const { displayName: _, ...api } = base.projects.at(-1);

export default {
  ...api,
  testMatch: ['<rootDir>/backend/tests/operations/*.ops.js'],
  testTimeout: 900_000,
  maxWorkers: 2,
};
